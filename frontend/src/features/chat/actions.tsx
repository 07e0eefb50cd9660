import {
  awaitsFirstAnswer,
  blockConversation,
  declineConversation,
  getConversation,
  unblockConversation,
  type Conversation,
} from '@offmarket/shared/api/conversations'
import { router } from 'expo-router'
import { confirmBlock, confirmDecline, confirmUnblock } from '@/components/investorPrompts'
import { Notice, showMenu, type MenuItem } from '@/components/ui'
import { setEndpointData, useEndpointMutation } from '@/services/api'

type Change = typeof blockConversation | typeof unblockConversation | typeof declineConversation

function useChange(endpoint: Change, id: string) {
  const request = { params: { id } }
  const { mutate } = useEndpointMutation(endpoint, {
    invalidates: ['access', 'followers', 'listings'],
    onSuccess: (changed) => setEndpointData(getConversation, request, changed),
  })
  return () => mutate(request)
}

function useUnblock({ id, investorName }: Conversation) {
  const unblock = useChange(unblockConversation, id)
  return async () => {
    if (await confirmUnblock(investorName)) unblock()
  }
}

/** Returns the function that opens the menu, with `extras` from other features above Report. */
export function useConversationMenu(conversation: Conversation, onReport: () => void) {
  const { id, investorId, investorName, blocked } = conversation
  const block = useChange(blockConversation, id)
  const decline = useChange(declineConversation, id)
  const askToUnblock = useUnblock(conversation)

  async function askToBlock() {
    if (await confirmBlock(investorName)) block()
  }

  async function askToDecline() {
    if (await confirmDecline(investorName)) decline()
  }

  return (extras: (MenuItem | false)[] = []) =>
    showMenu(investorName, [
      {
        label: 'What they can see',
        icon: 'eye',
        onPress: () => router.push(`/investor/${investorId}`),
      },
      ...extras,
      awaitsFirstAnswer(conversation) && {
        label: 'Decline',
        icon: 'circleX',
        description: 'Send a polite no.',
        onPress: askToDecline,
      },
      { label: 'Report', icon: 'flag', onPress: onReport },
      blocked
        ? { label: 'Unblock', icon: 'undo2', onPress: askToUnblock }
        : { label: 'Block', icon: 'ban', danger: true, onPress: askToBlock },
    ])
}

/** Takes the composer's place. */
export function BlockedBar({ conversation }: { conversation: Conversation }) {
  const askToUnblock = useUnblock(conversation)
  return (
    <Notice
      tone="muted"
      icon="ban"
      title={`You blocked ${conversation.investorName}`}
      message="Neither of you can send messages, and they see none of your listings."
      actions={[{ label: 'Unblock', onPress: askToUnblock }]}
    />
  )
}
