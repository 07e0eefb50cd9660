import type { AccessChange, AccessPreview, Crowd } from '@offmarket/shared/api/audience'
import { VISIBILITY_WORDS } from '@offmarket/shared/vocabulary'
import { useState } from 'react'
import { View } from 'react-native'
import { Notice, Text, type IconName } from '@/components/ui'
import type { Tone } from '@/theme'
import { crowdInWords, FILE_AUDIENCE_WORDS, people } from './wording'

const NAMED_AT_FIRST = 8
const MOST_NAMED = 100

const verb = ({ count }: Crowd, plural: string) =>
  `${people(count)} ${plural}${count === 1 ? 's' : ''}`

/** One line that follows the seller's edits, before they review them. */
export function previewInBrief({ gains, loses, ifPublished }: AccessPreview) {
  const shifts = [
    gains.count > 0 && `${verb(gains, 'gain')} access`,
    loses.count > 0 && `${verb(loses, 'lose')} access`,
  ].filter(Boolean)
  if (shifts.length === 0) return 'Nobody gains or loses the listing'
  return (ifPublished ? 'Once published: ' : '') + shifts.join(' · ')
}

interface ShiftProps {
  crowd: Crowd
  does: string
  what: string
  tone: Tone
  icon: IconName
}

function Shift({ crowd, does, what, ...look }: ShiftProps) {
  const [most, setMost] = useState(NAMED_AT_FIRST)
  if (crowd.count === 0) return null
  const showMore = { label: 'Show more names', onPress: () => setMost(MOST_NAMED) }
  return (
    <Notice
      {...look}
      title={`${verb(crowd, does)} ${what}`}
      message={crowdInWords(crowd, most)}
      actions={crowd.count > most && most < MOST_NAMED ? [showMore] : []}
    />
  )
}

function settingsInWords(change: AccessChange, { documents }: AccessPreview) {
  const { visibility, only, except, address, watermark } = change
  return [
    visibility && `Visibility becomes ${VISIBILITY_WORDS[visibility].label}`,
    only !== undefined &&
      (only ? 'Only the people you chose' : '“Only these people” is turned off'),
    except && '“Except these people” changes',
    address &&
      (address === 'approved' ? 'The address needs approval' : 'The address needs no approval'),
    watermark !== undefined && `The watermark is turned ${watermark ? 'on' : 'off'}`,
    ...documents.map(
      ({ fileName, audience }) =>
        `${fileName}: ${FILE_AUDIENCE_WORDS[audience].label.toLowerCase()}`,
    ),
  ].filter((line) => typeof line === 'string')
}

export function ReviewChange({
  change,
  preview,
}: {
  change: AccessChange
  preview: AccessPreview
}) {
  const { gains, loses, gainsAddress, losesAddress, audienceCount, ifPublished } = preview
  const when = ifPublished ? 'once it is published' : 'after this'
  const stillUnseen = audienceCount + loses.count === 0 && !ifPublished
  return (
    <View className="gap-3">
      <Text variant="subtitle" tone={audienceCount === 0 ? 'caution' : 'heading'}>
        {stillUnseen
          ? 'Nobody can see it yet'
          : `${audienceCount === 0 ? 'Nobody' : people(audienceCount)} will see it ${when}`}
      </Text>
      <Shift crowd={gains} does="gain" what="access" tone="good" icon="userPlus" />
      <Shift crowd={loses} does="lose" what="access" tone="bad" icon="userMinus" />
      <Shift crowd={gainsAddress} does="gain" what="the address" tone="good" icon="mapPin" />
      <Shift crowd={losesAddress} does="lose" what="the address" tone="bad" icon="mapPin" />
      <View className="gap-1">
        {settingsInWords(change, preview).map((line, index) => (
          <Text key={index} variant="small">
            · {line}
          </Text>
        ))}
      </View>
      {loses.count + losesAddress.count > 0 && !ifPublished && (
        <Text variant="caption">
          It closes to them at once. What they have already read or saved stays with them.
        </Text>
      )}
    </View>
  )
}
