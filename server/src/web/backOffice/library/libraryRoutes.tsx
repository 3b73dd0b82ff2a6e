import { and, eq, sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { BookOpen } from 'lucide-static'
import { libraryItems } from '../../../database/schema'
import { matchSearchText } from '../../../database/sqlHelpers'
import { EmptyState, LinkButton, loadPage, RecordLink, SeverityBadge } from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { ActiveBadge, ActiveFilter, FilterBar, ListActions, matchActiveFilter, PagedTable } from '../lists'
import { describeTypeLimit, listTypeOptions } from '../options'
import { renderPage } from '../renderPage'
import { libraryItemEditorRoutes } from './libraryItemEditor'

async function renderLibrary(context: BackOfficeContext): Promise<Response> {
  const { database, agency } = context.var
  const { url } = context.req
  const { q, status } = context.req.query()
  const { code, title, category, cersViolationType, citation } = libraryItems
  const query = database
    .select()
    .from(libraryItems)
    .where(
      and(
        eq(libraryItems.agencyId, agency.id),
        matchSearchText(q, [code, title, category, cersViolationType, citation]),
        matchActiveFilter(status, libraryItems.active)
      )
    )
    // Ordering by length first puts code 9 before code 10.
    .orderBy(sql`length(${code})`, code)
  const [page, typeOptions] = await Promise.all([loadPage(url, query), listTypeOptions(context)])

  return renderPage(
    context,
    {
      title: 'Violation library',
      description: 'What inspectors can cite. A change here never alters a past report.',
      actions: <ListActions newHref="/admin/library/new" newLabel="New item" importKind="library" />
    },
    <>
      <FilterBar url={url} placeholder="Code, title, category or citation">
        <ActiveFilter />
      </FilterBar>
      <PagedTable
        url={url}
        label="Library items"
        page={page}
        columns={[
          {
            header: 'Violation',
            renderCell: item => (
              <RecordLink
                href={`/admin/library/${item.id}/edit`}
                title={item.title}
                detail={`${item.code} · ${item.category}`}
              />
            )
          },
          { header: 'Severity', renderCell: item => <SeverityBadge severity={item.defaultSeverity} /> },
          { header: 'Points', renderCell: item => item.points },
          { header: 'CERS type', renderCell: item => item.cersViolationType },
          { header: 'Used on', renderCell: item => describeTypeLimit(item.inspectionTypeIds, typeOptions) },
          { header: 'Status', renderCell: item => <ActiveBadge isActive={item.active} /> }
        ]}
        emptyState={
          <EmptyState
            icon={BookOpen}
            title="The library is empty"
            action={<LinkButton href="/admin/import?kind=library">Import a code list</LinkButton>}
          >
            Import your agency’s code list from a spreadsheet, or add items one at a time.
          </EmptyState>
        }
      />
    </>
  )
}

export const libraryRoutes = new Hono<BackOfficeEnv>().get('/', renderLibrary).route('/', libraryItemEditorRoutes)
