import { declineConversation, type Conversation } from '@offmarket/shared/api/conversations'
import {
  getFirstAnswer,
  setInvestorAccess,
  type FirstAnswer,
} from '@offmarket/shared/api/investor-sheet'
import { useState } from 'react'
import { confirmDecline } from '@/components/investorPrompts'
import { Button, ButtonRow, CheckRow, Divider, Notice, Sheet, SwitchRow } from '@/components/ui'
import { setEndpointData, useEndpoint, useEndpointMutation } from '@/services/api'
import { countOf } from '@/services/format'
import { useOnline } from '@/services/network'
import { FRESH, toggled } from './parts'
import { inWords, listingName } from './wording'

function whatItOpens(name: string, answer: FirstAnswer | undefined) {
  if (!answer) return `Your first answer opens your private listings to ${name}.`
  const titles = answer.listings.filter(({ hidden }) => !hidden).map(({ title }) => title)
  const future = answer.hideFuturePrivate
    ? 'Future ones stay hidden.'
    : 'Future ones will open too.'
  if (titles.length > 0) {
    const opened = countOf(titles.length, 'private listing')
    return `Your first answer opens ${opened} to ${name}: ${inWords(titles)}. ${future}`
  }
  return answer.hideFuturePrivate
    ? `Your answer opens no private listing to ${name}, now or later.`
    : `Your answer opens no listing now, but ${name} will see private ones you publish later.`
}

/** Puts the listing that the conversation is about before the others. */
const leadingWith = (listingId: string | null, answer: FirstAnswer): FirstAnswer => ({
  ...answer,
  listings: [...answer.listings].sort(
    (a, b) => Number(b.id === listingId) - Number(a.id === listingId),
  ),
})

const SHORTCUT = { kind: 'outline', size: 'small', className: 'grow' } as const

interface ChoiceSheetProps {
  listingId: string | null
  investorId: string
  answer: FirstAnswer
  onClose(): void
}

/** Stays open until the server has the choice, so that no answer can overtake it. */
function ChoiceSheet({ investorId, listingId, answer, onClose }: ChoiceSheetProps) {
  const ids = answer.listings.map(({ id }) => id)
  const others = ids.filter((id) => id !== listingId)
  const idsWhere = (hidden: boolean) =>
    answer.listings.filter((listing) => listing.hidden === hidden).map(({ id }) => id)
  const [hidden, setHidden] = useState(() => idsWhere(true))
  const [hideFuturePrivate, setHideFuture] = useState(answer.hideFuturePrivate)
  const hide = idsWhere(false).filter((id) => hidden.includes(id))
  const show = idsWhere(true).filter((id) => !hidden.includes(id))
  const online = useOnline()
  const params = { id: investorId }
  const save = useEndpointMutation(setInvestorAccess, {
    invalidates: ['listings'],
    onSuccess() {
      const listings = answer.listings.map((one) => ({ ...one, hidden: hidden.includes(one.id) }))
      setEndpointData(getFirstAnswer, { params }, { ...answer, listings, hideFuturePrivate })
      onClose()
    },
  })

  return (
    <Sheet
      title="What your answer opens"
      description={`${answer.displayName} will see the private listings that stay ticked.`}
      onClose={onClose}
      dirty={hide.length + show.length > 0 || hideFuturePrivate !== answer.hideFuturePrivate}
      footer={
        <Button
          label="Save"
          text={online ? undefined : 'Saving needs a connection'}
          disabled={!online}
          loading={save.isPending}
          onPress={() => save.mutate({ params, body: { hide, show, hideFuturePrivate } })}
        />
      }
    >
      {ids.length > 2 && (
        <ButtonRow>
          <Button {...SHORTCUT} label="All" onPress={() => setHidden([])} />
          <Button
            {...SHORTCUT}
            label={others.length < ids.length ? 'Only this one' : 'None'}
            onPress={() => setHidden(others)}
          />
        </ButtonRow>
      )}
      {answer.listings.map(({ id, title }) => (
        <CheckRow
          key={id}
          icon="house"
          title={listingName(title)}
          subtitle={id === listingId ? 'The one they wrote about' : undefined}
          value={!hidden.includes(id)}
          onChange={(ticked) => setHidden(toggled(hidden, id, !ticked))}
        />
      ))}
      {answer.listings.length > 0 && <Divider />}
      <SwitchRow
        title="Keep future ones hidden"
        subtitle="Private listings that you publish later will not open to them."
        value={hideFuturePrivate}
        onChange={setHideFuture}
      />
    </Sheet>
  )
}

interface NoticeProps {
  conversation: Conversation
  /** An answer is queued on this device, and would open the listings even after a Decline. */
  answering: boolean
}

export function FirstAnswerNotice({ conversation, answering }: NoticeProps) {
  const { id, listingId, investorId, investorName, declined } = conversation
  const { data } = useEndpoint(getFirstAnswer, { params: { id: investorId } }, FRESH)
  const answer = data && leadingWith(listingId, data)
  const [choosing, setChoosing] = useState(false)
  const decline = useEndpointMutation(declineConversation)
  if (answer?.answered) return null

  async function askToDecline() {
    if (await confirmDecline(investorName)) decline.mutate({ params: { id }, body: {} })
  }

  return (
    <>
      <Notice
        icon="lockOpen"
        message={whatItOpens(investorName, answer)}
        actions={[
          ...(answer ? [{ label: 'Choose what opens', onPress: () => setChoosing(true) }] : []),
          ...(declined || answering ? [] : [{ label: 'Decline', onPress: askToDecline }]),
        ]}
      />
      {choosing && answer && (
        <ChoiceSheet
          investorId={investorId}
          listingId={listingId}
          answer={answer}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}
