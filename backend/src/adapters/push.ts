/** Holds no text, since a notice may show on a locked screen and pass through a vendor. */
export interface PushNotice {
  recipientId: string
  conversationId: string
  messageId: string
  unread: number
}

/** Hears of each message after its commit. It must return at once and never throw. */
export interface PushSender {
  notify(notice: PushNotice): void
}

/** No push vendor is set up, so a closed app hears of a message by e-mail. */
export const noPush: PushSender = { notify: () => undefined }
