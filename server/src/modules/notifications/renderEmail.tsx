import { COLORS } from '@placard/core'
import type { Agency } from '../../database/schema'
import type { EmailContent } from './composeEmails'

const PRIVACY_NOTICE = 'This link is private. Anyone who has it can read the report.'

const colors = COLORS.light

// Mail clients drop stylesheets and web fonts, so every style is inline.
const STYLES = {
  body: `margin:0;padding:16px;background:${colors.background};color:${colors.text};font:16px/22px Helvetica,Arial,sans-serif`,
  card: `max-width:600px;margin:0 auto;border:1px solid ${colors.border};background:${colors.surface}`,
  masthead: `padding:16px 24px;border-bottom:4px solid ${colors.brand};background:${colors.header};color:${colors.onHeader};font-weight:700`,
  content: 'padding:24px',
  heading: 'margin:0 0 16px;font-size:24px;line-height:30px',
  label: `padding:4px 16px 4px 0;color:${colors.textSecondary};font-weight:400;text-align:left;vertical-align:baseline`,
  value: 'vertical-align:baseline',
  button: `display:inline-block;margin:8px 0;padding:13px 20px;border-radius:6px;background:${colors.accent};color:${colors.onAccent};font-weight:700;text-decoration:none`,
  violation: `padding:12px 0;border-top:1px solid ${colors.border}`,
  secondary: `color:${colors.textSecondary};font-size:14px;line-height:20px`
}

type Envelope = { agency: Agency; recipientName: string; url: string }

function EmailDocument({ content, envelope }: { content: EmailContent; envelope: Envelope }) {
  return (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{content.subject}</title>
      </head>
      <body style={STYLES.body}>
        <div style={STYLES.card}>
          <div style={STYLES.masthead}>{envelope.agency.name}</div>
          <div style={STYLES.content}>
            <h1 style={STYLES.heading}>{content.heading}</h1>
            <p>Hello {envelope.recipientName},</p>
            {content.paragraphs.map(paragraph => (
              <p>{paragraph}</p>
            ))}
            <table>
              {content.details.map(({ label, text }) => (
                <tr>
                  <th scope="row" style={STYLES.label}>
                    {label}
                  </th>
                  <td style={STYLES.value}>{text}</td>
                </tr>
              ))}
            </table>
            <p>
              <a href={envelope.url} style={STYLES.button}>
                {content.linkLabel}
              </a>
            </p>
            {content.violations.map(({ title, lines }) => (
              <div style={STYLES.violation}>
                <strong>{title}</strong>
                {lines.map(line => (
                  <div style={STYLES.secondary}>{line}</div>
                ))}
              </div>
            ))}
            <div style={`${STYLES.violation};${STYLES.secondary}`}>{PRIVACY_NOTICE}</div>
          </div>
        </div>
      </body>
    </html>
  )
}

function renderText(content: EmailContent, envelope: Envelope): string {
  const blocks = [
    [`Hello ${envelope.recipientName},`],
    ...content.paragraphs.map(paragraph => [paragraph]),
    content.details.map(({ label, text }) => `${label}: ${text}`),
    [`${content.linkLabel}:`, envelope.url],
    ...content.violations.map(({ title, lines }) => [title, ...lines]),
    [PRIVACY_NOTICE],
    [envelope.agency.name]
  ]
  // A line break inside a name must not start a line that reads as the agency's own.
  return blocks.map(lines => lines.map(line => line.replaceAll(/\s+/g, ' ')).join('\n')).join('\n\n')
}

export async function renderEmail(
  content: EmailContent,
  envelope: Envelope
): Promise<{ subject: string; html: string; text: string }> {
  const document = <EmailDocument content={content} envelope={envelope} />
  return {
    subject: content.subject,
    html: `<!doctype html>${await document}`,
    text: renderText(content, envelope)
  }
}
