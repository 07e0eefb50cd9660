import { getReach } from '@offmarket/shared/api/invites'
import type { Buyer, SkippedRow } from '@offmarket/shared/invites/buyer-list'
import { FlashList } from '@shopify/flash-list'
import { useEffect, useMemo, useState } from 'react'
import { View } from 'react-native'
import {
  Button,
  Divider,
  FilterPills,
  KEYBOARD_SCROLLS,
  Notice,
  ProgressBar,
  Screen,
  Text,
} from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { countOf } from '@/services/format'
import { ReachCard } from '../ReachCard'
import { ImportResult } from './ImportResult'
import { useImport } from './useImport'

export interface ReadList {
  source: string
  buyers: Buyer[]
  skipped: SkippedRow[]
}

const GROUPS = { ready: 'Ready', duplicate: 'Duplicates', bad: 'Bad rows' }
type Group = keyof typeof GROUPS

const PADDING = { paddingHorizontal: 16, paddingBottom: 16 }

const renderRow = ({ item }: { item: Buyer | SkippedRow }) => (
  <View className="min-h-12 flex-row items-center gap-3 py-2">
    <Text variant="caption" className="min-w-16 font-mono">{`Line ${item.line}`}</Text>
    {'reason' in item ? (
      <Text variant="small" className="flex-1">
        {item.reason}
      </Text>
    ) : (
      <View className="flex-1">
        {item.name ? (
          <Text variant="subtitle" numberOfLines={1}>
            {item.name}
          </Text>
        ) : null}
        <Text variant="caption" numberOfLines={1}>
          {item.email}
        </Text>
      </View>
    )}
  </View>
)

interface ImportPreviewProps {
  list: ReadList
  listingId?: string
  onBack: () => void
  onImported: () => void
}

export function ImportPreview({
  list: { source, buyers, skipped },
  listingId,
  onBack,
  onImported,
}: ImportPreviewProps) {
  const groups = useMemo(
    () => ({
      ready: buyers,
      duplicate: skipped.filter((row) => row.kind === 'duplicate'),
      bad: skipped.filter((row) => row.kind === 'bad'),
    }),
    [buyers, skipped],
  )
  const [group, setGroup] = useState<Group>(groups.bad.length > 0 ? 'bad' : 'ready')
  const reach = useEndpoint(getReach, { query: { listingId } }).data
  const { links, running, failure, interrupted, done, run } = useImport(buyers, listingId)
  useEffect(() => {
    if (done) onImported()
  }, [done, onImported])
  const opens = reach && <ReachCard reach={reach} title="What each link opens" />
  if (done)
    return (
      <ImportResult links={links} interrupted={interrupted} listingId={listingId}>
        {opens}
      </ImportResult>
    )

  const options = (Object.keys(GROUPS) as Group[])
    .map((value) => ({ value, label: GROUPS[value], count: groups[value].length }))
    .filter(({ value, count }) => value === 'ready' || count > 0)
  return (
    <Screen
      title="Check your list"
      subtitle={source}
      scroll={false}
      onBack={onBack}
      toolbar={<FilterPills label="Rows" options={options} value={group} onChange={setGroup} />}
      footer={
        <>
          {failure ? <Notice tone="bad" message={failure} /> : null}
          {(running || links.length > 0) && (
            <ProgressBar label="Links made" value={links.length / buyers.length} />
          )}
          <Button
            label={
              running
                ? `${links.length.toLocaleString('en-US')} of ${countOf(buyers.length, 'link')}`
                : failure
                  ? 'Try again'
                  : `Make ${countOf(buyers.length, 'personal link')}`
            }
            disabled={buyers.length === 0}
            loading={running}
            onPress={run}
          />
        </>
      }
    >
      <FlashList<Buyer | SkippedRow>
        key={group}
        {...KEYBOARD_SCROLLS}
        data={groups[group]}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={PADDING}
        ListHeaderComponent={
          <View className="py-2">
            {group === 'ready' ? (
              opens
            ) : (
              <Notice
                tone={group === 'bad' ? 'caution' : 'muted'}
                message={
                  group === 'bad'
                    ? 'These rows are left out. You can fix them and import the list again: nobody gets a second link.'
                    : 'Each address gets one link, so these rows are left out.'
                }
              />
            )}
          </View>
        }
      />
    </Screen>
  )
}
