/** Questions about an investor that both chat and the access screens ask. */
import { DECLINE_MESSAGE } from '@offmarket/shared/api/conversations'
import { confirm } from './ui'

export const confirmBlock = (name: string) =>
  confirm({
    title: `Block ${name}?`,
    message:
      'Messages stop both ways in all your conversations, and your listings, files and links close to them. You can undo this.',
    confirmLabel: 'Block',
    danger: true,
  })

export const confirmUnblock = (name: string) =>
  confirm({
    title: `Unblock ${name}?`,
    message: 'They can write again, and get back the listings, files and links that they had.',
    confirmLabel: 'Unblock',
  })

export const confirmDecline = (name: string) =>
  confirm({
    title: `Decline ${name}?`,
    message: `This sends “${DECLINE_MESSAGE}” and opens no listing.`,
    confirmLabel: 'Send and decline',
  })
