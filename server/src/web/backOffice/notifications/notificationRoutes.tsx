import { formatCount } from '@placard/core'
import { and, eq, isNotNull, type SQL } from 'drizzle-orm'
import { Hono } from 'hono'
import { Link, Mail, RotateCw } from 'lucide-static'
import { contacts, inspections, notifications, sites } from '../../../database/schema'
import { isAnyOf, matchSearchText } from '../../../database/sqlHelpers'
import type { Dependencies } from '../../../dependencies'
import { recordHandover } from '../../../modules/notifications/recordHandover'
import { resendNotification } from '../../../modules/notifications/resendNotification'
import { getUndeliveredSummary, isUndelivered } from '../../../modules/notifications/undeliveredNotifications'
import {
  Button,
  ConfirmButton,
  createOptions,
  EmptyState,
  LinkButton,
  loadPage,
  Notice,
  RecordLink,
  SelectField
} from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { loadRecord } from '../editors'
import { FilterBar, PagedTable } from '../lists'
import { redirectWithNotice, renderPage } from '../renderPage'
import { getOwnerLinkPanelPath } from '../reports/OwnerLinkPanel'
import { DeliveryStatus, describeSubject, selectNotifications, type NotificationRow } from './notificationRows'

const LIST_PATH = '/admin/notifications'
const STATUS_OPTIONS = createOptions({ undelivered: 'Not delivered', sent: 'Sent or shared' })

const CHANNEL_DESCRIPTIONS = {
  email: 'Each owner is emailed a private link when an inspection is submitted.',
  portal: 'Reports are published without email. Hand each owner their private link.'
}

function RowActions({ notification, contact }: NotificationRow) {
  const { id, inspectionId, channel, sentAt, lastError } = notification
  if (channel === 'portal')
    return (
      <LinkButton href={getOwnerLinkPanelPath(inspectionId)} icon={Link}>
        Get link
      </LinkButton>
    )
  if (sentAt || !lastError) return null
  return (
    <div class="row">
      <form method="post" action={`${LIST_PATH}/${id}/resend`}>
        <Button icon={RotateCw}>Resend</Button>
      </form>
      <ConfirmButton
        id={`handover-${id}`}
        action={`${LIST_PATH}/${id}/handover`}
        variant="secondary"
        label="Handed over"
        title="Mark as handed over?"
        confirmLabel="Mark as handed over"
      >
        <p>
          Do this once you have given {contact.name} <a href={getOwnerLinkPanelPath(inspectionId)}>the report link</a>{' '}
          another way. The email will not be sent.
        </p>
      </ConfirmButton>
    </div>
  )
}

/** Finds the sites first, because an agency has about ten notifications for each site. */
async function matchSitesAndOwners({ var: { database, agency } }: BackOfficeContext, searchText: string): Promise<SQL> {
  const matches = await database
    .select({ id: sites.id })
    .from(sites)
    .leftJoin(contacts, eq(contacts.id, sites.ownerContactId))
    .where(and(eq(sites.agencyId, agency.id), matchSearchText(searchText, [sites.name, contacts.name, contacts.email])))
  return isAnyOf(
    inspections.siteId,
    matches.map(site => site.id)
  )
}

async function renderNotifications(context: BackOfficeContext): Promise<Response> {
  const { database, agency } = context.var
  const { url } = context.req
  const { q, status } = context.req.query()
  const condition = and(
    q ? await matchSitesAndOwners(context, q) : undefined,
    status === 'undelivered' ? isUndelivered : undefined,
    status === 'sent' ? isNotNull(notifications.sentAt) : undefined
  )
  const [page, undelivered] = await Promise.all([
    loadPage(url, selectNotifications(database, agency.id, condition)),
    getUndeliveredSummary(database, agency.id)
  ])

  return renderPage(
    context,
    { title: 'Notifications', description: CHANNEL_DESCRIPTIONS[agency.notificationChannel] },
    <>
      {undelivered.count > 0 && (
        <Notice tone="warning">
          <a href={`${LIST_PATH}?status=undelivered`}>{formatCount(undelivered.count, 'email')} not delivered.</a> Mail
          server problems are retried for three days. For a missing or rejected address, correct the site’s contact,
          then resend.
        </Notice>
      )}
      <FilterBar url={url} placeholder="Site, owner or email address">
        <SelectField name="status" label="Status" emptyLabel="All" options={STATUS_OPTIONS} />
      </FilterBar>
      <PagedTable
        url={url}
        label="Notifications"
        page={page}
        columns={[
          {
            header: 'Site',
            renderCell: ({ notification, siteName }) => (
              <RecordLink
                href={`/admin/inspections/${notification.inspectionId}`}
                title={siteName}
                detail={describeSubject(notification)}
              />
            )
          },
          {
            header: 'Owner',
            renderCell: ({ contact }) => (
              <>
                {contact.name}
                <div class="secondary">{contact.email}</div>
              </>
            )
          },
          {
            header: 'Status',
            renderCell: ({ notification }) => <DeliveryStatus notification={notification} timeZone={agency.timeZone} />
          },
          { header: 'Actions', renderCell: row => <RowActions {...row} /> }
        ]}
        emptyState={
          <EmptyState icon={Mail} title="No notifications yet">
            One appears here for each submitted inspection at a site with an owner contact.
          </EmptyState>
        }
      />
    </>
  )
}

async function loadNotificationId(context: BackOfficeContext): Promise<string> {
  const { database, agency } = context.var
  const { notification } = await loadRecord(context, (_, id) =>
    selectNotifications(database, agency.id, eq(notifications.id, id))
  )
  return notification.id
}

export function createNotificationRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>()
    .get('/', renderNotifications)
    .post('/:id/resend', async context => {
      await resendNotification(dependencies, context.var.agency.id, await loadNotificationId(context))
      return redirectWithNotice(context, LIST_PATH, 'The email is queued to be sent again.')
    })
    .post('/:id/handover', async context => {
      await recordHandover(dependencies, context.var.agency.id, await loadNotificationId(context))
      return redirectWithNotice(context, LIST_PATH, 'Marked as handed over.')
    })
}
