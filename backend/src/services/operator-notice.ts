import type { Context } from './context'

interface Notice {
  subject: string
  /** The `offmarket` command that lists such cases. */
  listedBy: string
  /** For the log, which holds no names or text. */
  ids: Record<string, string>
  text?: string
}

/** Logs that something waits for the operator, and mails them if they have given an address. */
export async function tellOperator(tx: Context, { subject, listedBy, ids, text }: Notice) {
  const pointer = `${subject}. See: offmarket ${listedBy}`
  const { operatorEmail: to } = tx.settings
  if (to) await tx.mail.send({ to, subject, text: text ?? `${pointer}\n` })
  tx.log.warn(ids, pointer)
}
