import { eq } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { ExternalLink, Link, Mail, Printer, Unlink } from 'lucide-static'
import { notifications, type Agency } from '../../../database/schema'
import type { Dependencies } from '../../../dependencies'
import { findOwnerToken, getOwnerLinkPath, getOwnerLinkUrl } from '../../../modules/reports/ownerLinks'
import { Button, Card, ConfirmButton, Form, LinkButton, TextField } from '../../components'
import { DeliveryStatus, describeSubject, selectNotifications } from '../notifications/notificationRows'

const PANEL_ID = 'owner-link'

type OwnerLinkPanelProps = { dependencies: Dependencies; agency: Agency; inspectionId: string }

export function getOwnerLinkPanelPath(inspectionId: string): string {
  return `/admin/inspections/${inspectionId}#${PANEL_ID}`
}

function ActiveLink({ url, path, actionPath }: { url: string; path: string; actionPath: string }) {
  return (
    <>
      <TextField
        name="ownerLink"
        label="Private link"
        value={url}
        hint="Anyone who has it can read the report and send proof."
        readonly
      />
      <div class="row">
        <LinkButton href={path} icon={ExternalLink}>
          Open
        </LinkButton>
        <LinkButton href={`${path}/print`} icon={Printer}>
          Printable report
        </LinkButton>
        <Form action={`${actionPath}/email`}>
          <Button icon={Mail}>Email owner</Button>
        </Form>
        <ConfirmButton
          id="revoke-link"
          action={`${actionPath}/revoke`}
          icon={Unlink}
          label="Revoke"
          confirmLabel="Revoke link"
          title="Revoke this link?"
        >
          <p>It stops working at once, in emails already sent too. You can then create a new link for the owner.</p>
        </ConfirmButton>
      </div>
    </>
  )
}

/** For a submitted inspection: its private link, and what the owner has been told. */
export async function OwnerLinkPanel({
  dependencies,
  agency,
  inspectionId
}: OwnerLinkPanelProps): Promise<JSX.Element> {
  const { config, database } = dependencies
  const [token, rows] = await Promise.all([
    findOwnerToken(database, inspectionId),
    selectNotifications(database, agency.id, eq(notifications.inspectionId, inspectionId))
  ])
  const actionPath = `/admin/reports/${inspectionId}`

  return (
    <div id={PANEL_ID}>
      <Card title="Owner’s report">
        {token ? (
          <ActiveLink url={getOwnerLinkUrl(config, token)} path={getOwnerLinkPath(token)} actionPath={actionPath} />
        ) : (
          <Form action={`${actionPath}/link`}>
            <p class="secondary">This report has no working link, so the owner cannot open it.</p>
            <div class="row">
              <Button icon={Link}>Create a link</Button>
            </div>
          </Form>
        )}
        <ul class="card-list">
          {rows.length === 0 && <li class="secondary">The owner has not been notified.</li>}
          {rows.map(({ notification, contact }) => (
            <li class="stack-tight">
              <p>
                {describeSubject(notification)} to {contact.name}
              </p>
              <DeliveryStatus notification={notification} timeZone={agency.timeZone} />
            </li>
          ))}
        </ul>
      </Card>
    </div>
  )
}
