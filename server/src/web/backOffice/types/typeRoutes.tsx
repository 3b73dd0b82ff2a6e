import { CERS_PROGRAM_ELEMENT_LABELS } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { Hono } from 'hono'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Shapes } from 'lucide-static'
import { type InspectionType, inspectionTypes } from '../../../database/schema'
import { matchSearchText } from '../../../database/sqlHelpers'
import { EmptyState, Icon, LinkButton, loadPage, RecordLink } from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { ActiveBadge, ActiveFilter, FilterBar, ListActions, matchActiveFilter, PagedTable } from '../lists'
import { renderPage } from '../renderPage'
import { typeEditorRoutes } from './typeEditor'
import { TYPE_ICONS } from './typeIcons'

function TypeLink({ type }: { type: InspectionType }): JSX.Element {
  return (
    <div class="icon-row">
      <span class="icon-tile tone-neutral">
        <Icon svg={TYPE_ICONS[type.icon].svg} />
      </span>
      <RecordLink href={`/admin/types/${type.id}/edit`} title={type.name} />
    </div>
  )
}

async function renderTypes(context: BackOfficeContext): Promise<Response> {
  const { database, agency } = context.var
  const { url } = context.req
  const { q, status } = context.req.query()
  const condition = and(
    eq(inspectionTypes.agencyId, agency.id),
    matchSearchText(q, [inspectionTypes.name]),
    matchActiveFilter(status, inspectionTypes.active)
  )
  const page = await loadPage(
    url,
    database.select().from(inspectionTypes).where(condition).orderBy(inspectionTypes.name)
  )

  return renderPage(
    context,
    {
      title: 'Inspection types',
      description: 'Your agency’s programs. Library items and custom fields can be limited to a type.',
      actions: <ListActions newHref="/admin/types/new" newLabel="New type" />
    },
    <>
      <FilterBar url={url} placeholder="Type name">
        <ActiveFilter />
      </FilterBar>
      <PagedTable
        url={url}
        label="Types"
        page={page}
        columns={[
          { header: 'Type', renderCell: type => <TypeLink type={type} /> },
          {
            header: 'CERS program',
            renderCell: ({ cersProgramElement }) =>
              cersProgramElement ? CERS_PROGRAM_ELEMENT_LABELS[cersProgramElement] : 'Not reported'
          },
          { header: 'Status', renderCell: type => <ActiveBadge isActive={type.active} /> }
        ]}
        emptyState={
          <EmptyState
            icon={Shapes}
            title="No inspection types yet"
            action={<LinkButton href="/admin/types/new">Add the first type</LinkButton>}
          >
            Every inspection has a type, such as Retail food or Underground tank.
          </EmptyState>
        }
      />
    </>
  )
}

export const typeRoutes = new Hono<BackOfficeEnv>().get('/', renderTypes).route('/', typeEditorRoutes)
