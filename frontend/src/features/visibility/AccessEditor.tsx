import {
  changeListingAccess,
  getListingAccess,
  previewListingAccess,
  type ListingAccess,
  type Selection,
} from '@offmarket/shared/api/audience'
import { useState } from 'react'
import {
  Button,
  ButtonRow,
  Choice,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Section,
  Sheet,
  SwitchRow,
  Text,
  useDiscardGuard,
} from '@/components/ui'
import { setEndpointData, useEndpoint, useEndpointMutation } from '@/services/api'
import { useOnline } from '@/services/network'
import { toast } from '@/services/toast'
import { AudienceNow } from './AudienceNow'
import { NobodyNotice } from './AudienceSummary'
import { DefaultVisibilityRow } from './DefaultVisibilitySetting'
import { AddressSettings, DocumentSettings, WatermarkSettings } from './InsideSettings'
import { FRESH } from './parts'
import { previewInBrief, ReviewChange } from './ReviewChange'
import { openLog, openViewAs } from './routes'
import { NOBODY, SelectionPicker } from './SelectionPicker'
import { useAccessDraft, type AccessDraft } from './useAccessDraft'
import { inWords, listingName, VISIBILITY_OPTIONS } from './wording'

const TITLE = 'Who can see this'

type Mode = 'only' | 'except'

function Narrowing({ draft, onPick }: { draft: AccessDraft; onPick(mode: Mode): void }) {
  const { shown, saved, edit } = draft
  const named = ({ listIds, investorIds }: Selection) =>
    inWords([...listIds, ...investorIds].map((id) => shown.names[id] ?? ''))

  function limit(on: boolean) {
    edit({ only: on ? (saved.only ?? NOBODY) : null })
    if (on && !saved.only) onPick('only')
  }

  return (
    <Section title="Narrow it down">
      <RowGroup>
        <SwitchRow
          icon="userCheck"
          title="Only these people"
          subtitle="Limit it to people or follower lists that you choose."
          value={shown.only !== null}
          onChange={limit}
        />
        {shown.only && (
          <ListRow
            icon="listChecks"
            title="People you chose"
            subtitle={named(shown.only) || 'None, so nobody sees it'}
            onPress={() => onPick('only')}
          />
        )}
        <ListRow
          icon="userX"
          title="Except these people"
          subtitle={named(shown.except) || 'Nobody is left out'}
          onPress={() => onPick('except')}
        />
      </RowGroup>
    </Section>
  )
}

function Editor({ access }: { access: ListingAccess }) {
  const { listingId } = access
  const params = { id: listingId }
  const draft = useAccessDraft(access)
  const [sheet, setSheet] = useState<Mode | 'review'>()
  const close = () => setSheet(undefined)
  const online = useOnline()
  useDiscardGuard(draft.dirty)

  const request = { params, body: draft.change }
  const picking = sheet === 'only' || sheet === 'except'
  const preview = useEndpoint(previewListingAccess, request, {
    ...FRESH,
    persist: false,
    enabled: draft.dirty && !picking,
  })
  const save = useEndpointMutation(changeListingAccess, {
    invalidates: ['listings', 'media'],
    onSuccess(saved) {
      setEndpointData(getListingAccess, { params }, saved)
      draft.reset()
      close()
      toast.success('Saved')
    },
  })

  function review() {
    void preview.refetch({ cancelRefetch: false })
    setSheet('review')
  }

  const footer = draft.dirty && (
    <>
      <Text variant="small" aria-live="polite" className="text-center">
        {preview.data ? previewInBrief(preview.data) : 'Not saved yet'}
      </Text>
      <ButtonRow>
        <Button kind="outline" className="grow" label="Undo" onPress={draft.reset} />
        <Button className="grow-[4]" label="Review and save" disabled={!online} onPress={review} />
      </ButtonRow>
    </>
  )

  return (
    <Screen
      title={TITLE}
      subtitle={listingName(access.title)}
      backTo={`/listing/${listingId}`}
      offlineMessage="Changing who sees a listing needs a connection."
      footer={footer}
    >
      <NobodyNotice access={access} onChoose={() => setSheet('only')} />
      <AudienceNow access={access} />
      <ButtonRow>
        <Button
          kind="outline"
          size="small"
          className="grow"
          icon="eye"
          label="View as"
          onPress={() => openViewAs(listingId)}
        />
        <Button
          kind="outline"
          size="small"
          className="grow"
          icon="scrollText"
          label="Access log"
          onPress={() => openLog(listingId)}
        />
      </ButtonRow>
      <Choice
        look="cards"
        label="Visibility"
        className="pt-2"
        options={VISIBILITY_OPTIONS}
        value={draft.shown.visibility}
        onChange={(visibility) => draft.edit({ visibility })}
      />
      <Narrowing draft={draft} onPick={setSheet} />
      <AddressSettings draft={draft} />
      <DocumentSettings draft={draft} moved={(draft.dirty && preview.data?.documents) || []} />
      <WatermarkSettings draft={draft} />
      <DefaultVisibilityRow />

      {picking && <SelectionPicker mode={sheet} draft={draft} onClose={close} />}
      <Sheet
        visible={sheet === 'review' && draft.dirty}
        title="Before you save"
        onClose={close}
        footer={
          <Button
            label="Save"
            disabled={!preview.isSuccess || !online}
            loading={save.isPending}
            onPress={() => save.mutate(request)}
          />
        }
      >
        <QueryView query={preview}>
          {(data) => <ReviewChange change={draft.change} preview={data} />}
        </QueryView>
      </Sheet>
    </Screen>
  )
}

export function AccessEditor({ listingId }: { listingId: string }) {
  const access = useEndpoint(getListingAccess, { params: { id: listingId } }, FRESH)
  if (access.data) return <Editor access={access.data} />
  return (
    <Screen title={TITLE} backTo="/listings">
      <QueryView query={access}>{() => null}</QueryView>
    </Screen>
  )
}
