import { once } from 'node:events'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer } from 'smtp-server'

export type SmtpInbox = {
  url: string
  getMessagesTo(address: string): ParsedMail[]
  /** While false, the inbox turns every connection away, as a mail server that is down does. */
  isAvailable: boolean
  close(): Promise<void>
}

export async function startSmtpInbox(): Promise<SmtpInbox> {
  const deliveries: { recipients: string[]; message: ParsedMail }[] = []
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(inbox.isAvailable ? null : Object.assign(new Error('Service not available'), { responseCode: 421 })),
    onData: (stream, session, callback) => {
      simpleParser(stream).then(message => {
        deliveries.push({ recipients: session.envelope.rcptTo.map(recipient => recipient.address), message })
        callback()
      }, callback)
    }
  })
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')
  const address = listener.address()
  if (!address || typeof address === 'string') throw new Error('The SMTP inbox has no TCP port')

  const inbox: SmtpInbox = {
    url: `smtp://127.0.0.1:${address.port}`,
    getMessagesTo: recipient =>
      deliveries.filter(delivery => delivery.recipients.includes(recipient)).map(delivery => delivery.message),
    isAvailable: true,
    close: () => new Promise(resolve => server.close(resolve))
  }
  return inbox
}
