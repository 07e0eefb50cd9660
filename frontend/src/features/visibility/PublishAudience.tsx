import { getListingAccess, listAudience } from '@offmarket/shared/api/audience'
import { VISIBILITY_WORDS } from '@offmarket/shared/vocabulary'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Avatar, CheckRow, Divider, ListRow, QueryView, Text } from '@/components/ui'
import { useEndpoint, useEndpointPages } from '@/services/api'
import { FRESH, ShowMore, toggled, usePeopleSearch } from './parts'
import { AUDIENCE_REASONS, people, VISIBILITY_ICONS } from './wording'

const SHOWN_AT_FIRST = 8

interface PublishAudienceProps {
  listingId: string
  /** The people to except from the start. */
  unticked: string[]
  onChange(unticked: string[]): void
  /** Rows above the people, where a long list cannot push them out of sight. */
  children: ReactNode
}

export function PublishAudience({ listingId, unticked, onChange, children }: PublishAudienceProps) {
  const params = { id: listingId }
  const { search, field } = usePeopleSearch()
  const access = useEndpoint(getListingAccess, { params }, FRESH)
  const audience = useEndpointPages(
    listAudience,
    { params, query: { ifPublished: true, search, limit: SHOWN_AT_FIRST } },
    { ...FRESH, keepPrevious: true, persist: false },
  )
  const visibility = access.data?.visibility

  return (
    <View>
      {visibility && (
        <ListRow
          icon={VISIBILITY_ICONS[visibility]}
          title={VISIBILITY_WORDS[visibility].label}
          subtitle={VISIBILITY_WORDS[visibility].meaning}
        />
      )}
      {children}
      <Divider className="mb-4 mt-1" />
      <QueryView query={audience}>
        {({ pages: [first] }) => {
          const total = first?.total ?? 0
          if (total === 0) {
            return (
              <Text variant="small" tone="muted">
                Nobody will see it yet. Publishing gives you a link to share.
              </Text>
            )
          }
          return (
            <>
              <View className="gap-0.5 pb-1">
                <Text variant="subtitle" className="font-heading">
                  {total > unticked.length ? people(total - unticked.length) : 'Nobody'} will see it
                </Text>
                <Text variant="caption">Untick anyone you want to keep it from.</Text>
              </View>
              {total > SHOWN_AT_FIRST && <View className="py-2">{field}</View>}
              {audience.items.map(({ investorId, displayName, reason }) => (
                <CheckRow
                  key={investorId}
                  title={displayName}
                  subtitle={
                    unticked.includes(investorId) ? 'Will not see it' : AUDIENCE_REASONS[reason]
                  }
                  leading={<Avatar name={displayName} size={36} />}
                  value={!unticked.includes(investorId)}
                  onChange={(ticked) => onChange(toggled(unticked, investorId, !ticked))}
                />
              ))}
              {audience.items.length === 0 && <Text variant="caption">Nobody by that name.</Text>}
              <ShowMore query={audience} />
            </>
          )
        }}
      </QueryView>
    </View>
  )
}
