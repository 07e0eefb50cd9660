import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { vi } from 'vitest'

/** A real mail server on loopback that keeps what it is sent. */
export async function startMailServer() {
  const received = []
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, _session, done) =>
      void simpleParser(stream).then(({ to, subject, text }) => {
        received.push({ to: to.text, subject, text, link: /https?:\/\/\S+/.exec(text)?.[0] })
        done()
      }, done),
  })
  // Senders are killed and cut off on purpose.
  smtp.on('error', () => {})
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve))
  const mailsTo = (address: string) => received.filter(({ to }) => to === address)

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    received,
    mailsTo,
    lastMailTo: (address: string) => vi.waitUntil(() => mailsTo(address).at(-1), 50_000),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  }
}
