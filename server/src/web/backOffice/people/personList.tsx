import { ROLE_LABELS } from '@placard/core'
import { and, desc, eq } from 'drizzle-orm'
import { users } from '../../../database/schema'
import { matchSearchText } from '../../../database/sqlHelpers'
import { listInspectors } from '../../../modules/inspectors/listInspectors'
import { formatNumber, loadPage, RecordLink } from '../../components'
import type { BackOfficeContext } from '../context'
import { ActiveFilter, FilterBar, ListActions, matchActiveFilter, PagedTable } from '../lists'
import { renderPage } from '../renderPage'
import { PersonBadge } from './personFields'

export async function renderPeople(context: BackOfficeContext): Promise<Response> {
  const { database, agency } = context.var
  const { url } = context.req
  const { q, status } = context.req.query()
  const query = database
    .select()
    .from(users)
    .where(
      and(
        eq(users.agencyId, agency.id),
        matchSearchText(q, [users.displayName, users.email]),
        matchActiveFilter(status, users.active)
      )
    )
    .orderBy(desc(users.active), users.displayName, users.id)
  const [page, inspectors] = await Promise.all([loadPage(url, query), listInspectors(database, agency.id)])
  const openCountsByUserId = new Map(inspectors.map(inspector => [inspector.id, inspector.openInspectionCount]))

  function renderOpenCount(userId: string) {
    const openCount = openCountsByUserId.get(userId)
    return openCount ? (
      <a href={`/admin/inspections?inspector=${userId}`}>{formatNumber(openCount)} open</a>
    ) : (
      <span class="secondary">None</span>
    )
  }

  return renderPage(
    context,
    { title: 'People', actions: <ListActions newHref="/admin/people/new" newLabel="Invite person" /> },
    <>
      <FilterBar url={url} placeholder="Name or email">
        <ActiveFilter />
      </FilterBar>
      <PagedTable
        url={url}
        label="Accounts"
        page={page}
        columns={[
          {
            header: 'Name',
            renderCell: person => (
              <RecordLink href={`/admin/people/${person.id}/edit`} title={person.displayName} detail={person.email} />
            )
          },
          { header: 'Role', renderCell: person => ROLE_LABELS[person.role] },
          { header: 'Inspections', renderCell: person => renderOpenCount(person.id) },
          { header: 'Status', renderCell: person => <PersonBadge person={person} /> }
        ]}
        emptyState={null}
      />
    </>
  )
}
