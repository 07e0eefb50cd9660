import type { Listing } from '@offmarket/shared/api/listings'
import { fieldsWithEdit, unreadableFields } from '@offmarket/shared/listings/edits'
import { missingToPublish, nameNeeds } from '@offmarket/shared/listings/publishing'
import { LISTING_STATES, whyNotDeletable, type Transition } from '@offmarket/shared/listings/states'
import { LISTING_STATUS_LABELS } from '@offmarket/shared/vocabulary'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import {
  Button,
  ButtonRow,
  Card,
  confirm,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  Section,
  showMenu,
  Text,
} from '@/components/ui'
import { useWorkingCopy, type WorkingCopy } from '@/features/drafts'
import { ListingConversations } from '@/features/inbox'
import { ShareListingButton } from '@/features/invites'
import {
  ACTIONS,
  ListingHeading,
  ListingSkeleton,
  openEditor,
  ProgressRail,
  STATUS_MEANINGS,
  useStatusChange,
} from '@/features/listings'
import { describePin } from '@/features/location'
import { ListingDocuments, ListingGallery, usePendingUploads } from '@/features/media'
import { MarkSoldSheet, SaleStatus } from '@/features/reputation'
import { AddTaskRow } from '@/features/tasks'
import { AddressRequests, AudienceSummary } from '@/features/visibility'
import { toast } from '@/services/toast'
import { PublishSheet } from './PublishSheet'
import { useListingRemoval, WorkNotice } from './work'

const confirmWithdrawal = () =>
  confirm({
    title: 'Withdraw this listing?',
    message:
      'Nobody else will see it, and all of its links end for good. Conversations stay, and you can relist it.',
    confirmLabel: 'Withdraw',
    danger: true,
  })

function Details({ copy, listing }: { copy: WorkingCopy; listing: Listing }) {
  const { id, status } = listing
  const { transitions, editable, deletable } = LISTING_STATES[status]
  const fields = fieldsWithEdit(listing, copy.edit) ?? listing
  const [sheet, setSheet] = useState<'publish' | 'mark_sold'>()
  const change = useStatusChange((changed) =>
    toast.success(`Now ${LISTING_STATUS_LABELS[changed.status].toLowerCase()}`),
  )
  const remove = useListingRemoval(copy)
  const hasPhoto = usePendingUploads(id).photoCount > 0 || listing.coverMediaId !== null
  const missing = status === 'draft' ? missingToPublish(fields, hasPhoto) : []
  const needs = `Add ${nameNeeds(missing)} to publish.`
  const faulty = copy.edit !== undefined && unreadableFields(copy.edit).length > 0

  const edit = () => openEditor(id)
  const manageMedia = () => router.push(`/listing/${id}/media`)
  const closeSheet = () => setSheet(undefined)

  async function take({ action, to }: Transition) {
    if (action === 'publish' && (faulty || missing.length > 0)) {
      edit()
      return toast.info(faulty ? 'Fix the marked field to publish.' : needs)
    }
    if (action === 'publish' || action === 'mark_sold') return setSheet(action)
    if (action === 'withdraw' && copy.live && !(await confirmWithdrawal())) return
    change.mutate({ params: { id }, body: { status: to } })
  }

  const chooseStatus = () =>
    showMenu(
      'Change status',
      transitions.map((transition) => ({
        ...ACTIONS[transition.action],
        onPress: () => take(transition),
      })),
    )

  const [next] = transitions
  const mainButton =
    status === 'active' ? (
      <ShareListingButton listingId={id} className="grow-[4]" />
    ) : (
      next && (
        <Button
          label={ACTIONS[next.action].label}
          className="grow-[4]"
          loading={change.isPending}
          onPress={() => take(next)}
        />
      )
    )

  return (
    <Screen
      title="Listing"
      actions={
        status === 'under_contract' && (
          <ShareListingButton listingId={id} kind="ghost" size="small" />
        )
      }
      footer={
        editable && (
          <ButtonRow>
            <Button label="Edit" icon="pencil" kind="outline" className="grow" onPress={edit} />
            {mainButton}
          </ButtonRow>
        )
      }
    >
      <WorkNotice copy={copy} onReview={edit} />
      <ListingGallery listingId={id} cover={listing} onManage={manageMedia} />
      <ListingHeading fields={fields} status={status} />
      {missing.length > 0 && <Notice title="Almost ready" message={needs} />}
      <AddressRequests listingId={id} />

      <Section
        title="Status"
        action={next && { label: 'Change status', text: 'Change', onPress: chooseStatus }}
      >
        <Card className="gap-2.5">
          {status !== 'withdrawn' && <ProgressRail status={status} />}
          <Text variant="small">{STATUS_MEANINGS[status]}</Text>
        </Card>
        {status === 'sold' && <SaleStatus listingId={id} />}
        <AudienceSummary listingId={id} />
      </Section>

      {listing.publishedAt && <ListingConversations listingId={id} />}
      {fields.description ? (
        <Section title="Description">
          <Text selectable>{fields.description}</Text>
        </Section>
      ) : null}
      <ListingDocuments listingId={id} onManage={manageMedia} />

      <Section title="More">
        <RowGroup>
          <ListRow
            icon="imagePlus"
            title="Add media"
            subtitle="Photos, videos and documents"
            onPress={manageMedia}
          />
          <AddTaskRow listing={listing} />
          <ListRow icon="mapPin" title="Location" subtitle={describePin(listing)} />
          <ListRow
            icon="trash"
            title="Delete listing"
            danger
            subtitle={deletable ? undefined : whyNotDeletable(status)}
            disabled={!deletable}
            onPress={() => void remove()}
          />
        </RowGroup>
      </Section>

      {sheet === 'publish' && <PublishSheet copy={copy} onClose={closeSheet} />}
      {sheet === 'mark_sold' && <MarkSoldSheet listing={listing} onClose={closeSheet} />}
    </Screen>
  )
}

export function ListingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const copy = useWorkingCopy(id)

  if (copy.listing) return <Details copy={copy} listing={copy.listing} />
  if (copy.edit?.isNew) return <Redirect href={`/listing/${id}/edit`} />
  return (
    <Screen title="Listing">
      <WorkNotice copy={copy} />
      <QueryView query={copy.query} skeleton={<ListingSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  )
}
