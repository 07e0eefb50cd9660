import { getMe } from '@offmarket/shared/api/accounts'
import { unsavedFields } from '@offmarket/shared/listings/edits'
import { blankValues, shownFields, type FormValues } from '@offmarket/shared/listings/form'
import { missingToPublish, nameNeeds, needsAsErrors } from '@offmarket/shared/listings/publishing'
import { LISTING_STATES } from '@offmarket/shared/listings/states'
import { router, useLocalSearchParams } from 'expo-router'
import { useMemo, useState } from 'react'
import {
  Button,
  ButtonRow,
  EmptyState,
  FieldError,
  IconButton,
  QueryView,
  Screen,
} from '@/components/ui'
import { editSummary, useWorkingCopy, type WorkingCopy } from '@/features/drafts'
import { ListingFormFields, ListingSkeleton, useListingForm } from '@/features/listings'
import { PinField } from '@/features/location'
import { ListingPhotosField, usePendingUploads } from '@/features/media'
import { ReviewVisibilitySheet } from '@/features/visibility'
import { useEndpoint } from '@/services/api'
import { goBack } from '@/services/navigation'
import { PublishSheet } from './PublishSheet'
import { useListingRemoval, WorkNotice } from './work'

function Editor({
  copy,
  values,
  isNew,
}: {
  copy: WorkingCopy
  values: FormValues
  isNew: boolean
}) {
  const { id, listing, edit, live } = copy
  const form = useListingForm(values, copy.type)
  const fields = useMemo(() => shownFields(values), [values])
  const remove = useListingRemoval(copy)
  const [attempted, setAttempted] = useState(false)
  const [publishing, setPublishing] = useState(false)
  const [reviewing, setReviewing] = useState(false)

  const hasPhoto = usePendingUploads(id).photoCount > 0 || Boolean(listing?.coverMediaId)
  const missing = missingToPublish(fields, hasPhoto)
  const needs = needsAsErrors(attempted ? missing : [])
  const isDraft = (listing?.status ?? 'draft') === 'draft'
  const exists = Boolean(listing ?? edit)
  const hasUnsaved = edit !== undefined && unsavedFields(edit).length > 0
  const leave = () => goBack(listing ? `/listing/${id}` : '/listings')

  /** Runs `next` if the listing is fit to be live, and otherwise points at what is not. */
  const whenComplete = (next: () => unknown) => () => {
    setAttempted(true)
    return form.handleSubmit(() => {
      const [first] = missing
      if (!first) return next()
      if (first !== 'photos') form.setFocus(first)
    })()
  }

  function save() {
    setReviewing(false)
    copy.begin()
    copy.save()
    leave()
  }
  const saveLive = () => (fields.visibility === listing?.visibility ? save() : setReviewing(true))

  const complaint =
    missing.length > 0 && `Add ${nameNeeds(missing)} to ${live ? 'save' : 'publish'}.`
  const footer = (
    <>
      <FieldError message={(attempted && complaint) || undefined} />
      {isDraft ? (
        <ButtonRow>
          <Button
            label="Save draft"
            kind="outline"
            className="grow"
            disabled={!exists}
            onPress={form.handleSubmit(save)}
          />
          <Button
            label="Publish"
            className="grow"
            onPress={whenComplete(() => setPublishing(true))}
          />
        </ButtonRow>
      ) : (
        <Button
          label="Save"
          disabled={live && !hasUnsaved}
          onPress={live ? whenComplete(saveLive) : form.handleSubmit(save)}
        />
      )}
    </>
  )

  return (
    <Screen
      title={isDraft && isNew ? 'New listing' : 'Edit listing'}
      subtitle={editSummary(copy) ?? (exists ? 'All changes saved' : 'Saves as you type')}
      onBack={leave}
      offlineMessage="Your changes are kept on this device."
      actions={
        !listing &&
        edit && <IconButton label="Delete listing" icon="trash" tone="muted" onPress={remove} />
      }
      toolbar={edit?.problem && <WorkNotice copy={copy} />}
      footer={edit?.problem?.kind !== 'closed' && footer}
    >
      <ListingPhotosField listingId={id} onPick={copy.begin} error={needs.photos} />
      <ListingFormFields
        form={form}
        fields={fields}
        needs={needs}
        addressWithheld={listing?.addressAudience === 'approved'}
        renderPin={(pin) => <PinField {...pin} />}
      />
      {reviewing && (
        <ReviewVisibilitySheet
          listingId={id}
          visibility={fields.visibility}
          onSave={save}
          onClose={() => setReviewing(false)}
        />
      )}
      {publishing && (
        <PublishSheet
          copy={copy}
          onClose={() => setPublishing(false)}
          onPublished={() => router.dismissTo(`/listing/${id}`)}
        />
      )}
    </Screen>
  )
}

export function ListingEditorScreen() {
  const { id, new: isNew } = useLocalSearchParams<{ id: string; new?: string }>()
  const visibility = useEndpoint(getMe).data?.defaultVisibility ?? 'private'
  const blank = useMemo(() => (isNew ? blankValues(visibility) : undefined), [isNew, visibility])
  const copy = useWorkingCopy(id, blank)
  const isFrozen = copy.listing && !LISTING_STATES[copy.listing.status].editable && !copy.edit

  if (copy.values && !isFrozen)
    return <Editor key={id} copy={copy} values={copy.values} isNew={Boolean(isNew)} />
  return (
    <Screen title="Edit listing">
      <QueryView query={copy.query} skeleton={<ListingSkeleton />}>
        {() => (
          <EmptyState
            icon="lock"
            tone="muted"
            title="This listing is sold"
            message="It stays as it is, as the record of the deal."
          />
        )}
      </QueryView>
    </Screen>
  )
}
