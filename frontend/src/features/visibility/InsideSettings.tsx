import type { AccessPreview } from '@offmarket/shared/api/audience'
import { listListingMedia, type Media } from '@offmarket/shared/api/media'
import { namesStreet } from '@offmarket/shared/listings/street'
import { fileLabel } from '@offmarket/shared/media/labels'
import { FILE_AUDIENCES, type FileAudience } from '@offmarket/shared/vocabulary'
import { router } from 'expo-router'
import { ListRow, Notice, RowGroup, Section, showMenu, SwitchRow } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { useListingQuery } from '@/services/listingCache'
import { AddressRequests } from './AddressRequests'
import type { AccessDraft } from './useAccessDraft'
import { FILE_AUDIENCE_WORDS, inWords } from './wording'

function useReadyFiles(listingId: string) {
  const { data } = useEndpoint(listListingMedia, { params: { id: listingId } })
  return data?.items.filter((file) => file.uploadState !== 'failed') ?? []
}

function StreetWarning({ listingId }: { listingId: string }) {
  const { data: listing } = useListingQuery(listingId)
  const telling = (['title', 'description'] as const).filter(
    (field) => listing && namesStreet(listing[field], listing.addressLine),
  )
  if (telling.length === 0) return null
  return (
    <Notice
      tone="caution"
      message={`The street is named in the ${telling.join(' and the ')}, which everyone who sees the listing reads.`}
      actions={[
        { label: 'Edit listing', onPress: () => router.push(`/listing/${listingId}/edit`) },
      ]}
    />
  )
}

export function AddressSettings({ draft: { shown, edit } }: { draft: AccessDraft }) {
  const withheld = shown.address === 'approved'
  return (
    <Section title="Address">
      <RowGroup>
        <SwitchRow
          icon="mapPin"
          title="Address on approval"
          subtitle={
            withheld
              ? 'Investors get the city and state, and can ask you for the rest.'
              : 'Off: everyone who sees the listing gets its address.'
          }
          value={withheld}
          onChange={(on) => edit({ address: on ? 'approved' : 'audience' })}
        />
      </RowGroup>
      {withheld && <StreetWarning listingId={shown.listingId} />}
      <AddressRequests listingId={shown.listingId} />
    </Section>
  )
}

interface DocumentSettingsProps {
  draft: AccessDraft
  /** What saving would do, which includes documents that follow the address. */
  moved: AccessPreview['documents']
}

export function DocumentSettings({ draft: { shown, change, edit }, moved }: DocumentSettingsProps) {
  const documents = useReadyFiles(shown.listingId).filter((file) => file.kind === 'document')
  if (documents.length === 0) return null
  const chosen = change.documents ?? []
  const audienceOf = (file: Media) =>
    ([...chosen, ...moved].find(({ id }) => id === file.id) ?? file).audience

  function choose(file: Media, audience: FileAudience) {
    const others = chosen.filter(({ id }) => id !== file.id)
    // Beside a change of the address even the present audience is a choice: it keeps it from moving.
    const unchanged = audience === file.audience && !change.address
    edit({ documents: unchanged ? others : [...others, { id: file.id, audience }] })
  }

  const offer = (file: Media) =>
    showMenu(
      `Who can open ${file.fileName}`,
      FILE_AUDIENCES.map((audience) => ({
        ...FILE_AUDIENCE_WORDS[audience],
        description: audience === audienceOf(file) ? 'As it is now' : undefined,
        onPress: () => choose(file, audience),
      })),
    )

  const printAddress = documents.filter(
    (file) => shown.address === 'approved' && audienceOf(file) === 'audience',
  )
  return (
    <Section
      title="Documents"
      description="A document that you send in a chat also opens to that investor."
    >
      <RowGroup>
        {documents.map((file) => (
          <ListRow
            key={file.id}
            icon={FILE_AUDIENCE_WORDS[audienceOf(file)].icon}
            title={file.fileName}
            subtitle={`${fileLabel(file)} · ${FILE_AUDIENCE_WORDS[audienceOf(file)].label}`}
            onPress={() => offer(file)}
          />
        ))}
      </RowGroup>
      {printAddress.length > 0 && (
        <Notice
          tone="caution"
          message={`Investors you have not approved can open ${inWords(printAddress.map((file) => file.fileName))}. Check that the address is not printed inside.`}
        />
      )}
    </Section>
  )
}

export function WatermarkSettings({ draft: { shown, edit } }: { draft: AccessDraft }) {
  const unstamped = useReadyFiles(shown.listingId).filter((file) => !file.stampable)
  return (
    <Section title="Watermark">
      <RowGroup>
        <SwitchRow
          icon="stamp"
          title="Stamp the viewer’s name"
          subtitle="Photos and PDFs carry the investor’s name and the date, so a copy shows whose it was."
          value={shown.watermark}
          onChange={(watermark) => edit({ watermark })}
        />
      </RowGroup>
      {shown.watermark && unstamped.length > 0 && (
        <Notice
          tone="caution"
          title="These cannot be stamped, and go out as they are"
          message={unstamped.map((file) => file.fileName).join('\n')}
        />
      )}
    </Section>
  )
}
