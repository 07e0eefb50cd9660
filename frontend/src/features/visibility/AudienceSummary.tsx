import { getListingAccess, type ListingAccess } from '@offmarket/shared/api/audience'
import { isLive } from '@offmarket/shared/listings/states'
import { VISIBILITY_WORDS, type ListingStatus, type Visibility } from '@offmarket/shared/vocabulary'
import { View } from 'react-native'
import { Icon, ListRow, Notice, RowGroup, Skeleton, Text } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { openAccess, openLog, openShare } from './routes'
import { people, VISIBILITY_ICONS } from './wording'

function audienceSize(status: ListingStatus, count: number) {
  if (count > 0) return `${people(count)} can see it`
  return isLive(status) ? 'Nobody can see it yet' : 'Only you can see it'
}

interface AudienceLineProps {
  visibility: Visibility
  status: ListingStatus
  count: number
}

export function AudienceLine({ visibility, status, count }: AudienceLineProps) {
  const tone = isLive(status) && count === 0 ? 'caution' : 'muted'
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={VISIBILITY_ICONS[visibility]} tone={tone} size={14} />
      <Text variant="caption" tone={tone} className="shrink">
        {VISIBILITY_WORDS[visibility].label} · {audienceSize(status, count)}
      </Text>
    </View>
  )
}

const NEXT_STEPS: Record<Visibility, string> = {
  private: 'Share its link. An investor asks to see it, and your answer opens it.',
  followers: 'Share its link. Investors who join by it follow you and see it.',
  link_only: 'Share its link. Each verified investor who opens the link sees it.',
}

/** Says so when a live listing has no audience, with the step that would give it one. */
export function NobodyNotice({ access, onChoose }: { access: ListingAccess; onChoose(): void }) {
  if (!isLive(access.status) || access.audienceCount > 0) return null
  const share = { label: 'Share its link', onPress: () => openShare(access.listingId) }
  return (
    <Notice
      tone="caution"
      icon="eyeOff"
      title="Nobody can see this listing"
      message={
        access.only
          ? '“Only these people” is on, and it is not open to anyone you chose yet.'
          : NEXT_STEPS[access.visibility]
      }
      actions={access.only ? [{ label: 'Choose people', onPress: onChoose }, share] : [share]}
    />
  )
}

function restrictions({ only, except, address, watermark }: ListingAccess) {
  return [
    only && 'only people you chose',
    except.investorIds.length + except.listIds.length > 0 && 'hidden from some people',
    address === 'approved' && 'address on approval',
    watermark && 'watermarked',
  ]
}

export function AudienceSummary({ listingId }: { listingId: string }) {
  const { data: access, isLoading } = useEndpoint(getListingAccess, { params: { id: listingId } })
  if (isLoading) return <Skeleton className="h-32 rounded-card" />
  const facts = access && [
    VISIBILITY_WORDS[access.visibility].label,
    audienceSize(access.status, access.audienceCount),
    ...restrictions(access),
  ]
  return (
    <View className="gap-2.5">
      {access && <NobodyNotice access={access} onChoose={() => openAccess(listingId)} />}
      <RowGroup>
        <ListRow
          icon={access ? VISIBILITY_ICONS[access.visibility] : 'eye'}
          title="Who can see this"
          subtitle={facts?.filter(Boolean).join(' · ')}
          onPress={() => openAccess(listingId)}
        />
        <ListRow
          icon="scrollText"
          title="Access log"
          subtitle="Who looked, and what they opened"
          onPress={() => openLog(listingId)}
        />
      </RowGroup>
    </View>
  )
}
