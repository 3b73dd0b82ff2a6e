import type { FieldDefinition } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { Hono } from 'hono'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { TextCursorInput } from 'lucide-static'
import { fieldDefinitions } from '../../../database/schema'
import { matchSearchText } from '../../../database/sqlHelpers'
import { Badge, EmptyState, LinkButton, loadPage, RecordLink } from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { ActiveBadge, ActiveFilter, FilterBar, ListActions, matchActiveFilter, PagedTable } from '../lists'
import { describeTypeLimit, listTypeOptions } from '../options'
import { renderPage } from '../renderPage'
import { FIELD_ENTITY_LABELS, FIELD_TYPE_LABELS } from './fieldDefinitions'
import { fieldEditorRoutes } from './fieldEditor'

function FieldTypeCell({ field }: { field: FieldDefinition }): JSX.Element {
  return (
    <>
      {FIELD_TYPE_LABELS[field.type]}
      <div class="secondary">{field.formula ?? field.choices?.join(', ')}</div>
    </>
  )
}

function FieldFlags({ field }: { field: FieldDefinition }): JSX.Element {
  return (
    <div class="row">
      {field.required && <Badge tone="warning">Required</Badge>}
      {field.isCers && <Badge>CERS</Badge>}
      {field.isOnReport && <Badge tone="accent">On report</Badge>}
    </div>
  )
}

async function renderFields(context: BackOfficeContext): Promise<Response> {
  const { database, agency } = context.var
  const { url } = context.req
  const { q, status } = context.req.query()
  const { entity, sortIndex, label, key, formula, active } = fieldDefinitions
  const query = database
    .select()
    .from(fieldDefinitions)
    .where(
      and(
        eq(fieldDefinitions.agencyId, agency.id),
        matchSearchText(q, [label, key, formula]),
        matchActiveFilter(status, active)
      )
    )
    .orderBy(entity, sortIndex, key)
  const [page, typeOptions] = await Promise.all([loadPage(url, query), listTypeOptions(context)])

  return renderPage(
    context,
    {
      title: 'Custom fields',
      description: 'Your own questions and calculations. An inspection formula with the key “score” is the score.',
      actions: <ListActions newHref="/admin/fields/new" newLabel="New field" />
    },
    <>
      <FilterBar url={url} placeholder="Label, key or formula">
        <ActiveFilter />
      </FilterBar>
      <PagedTable
        url={url}
        label="Fields"
        page={page}
        columns={[
          {
            header: 'Field',
            renderCell: field => (
              <RecordLink href={`/admin/fields/${field.id}/edit`} title={field.label} detail={field.key} />
            )
          },
          {
            header: 'Belongs to',
            renderCell: field => (
              <>
                {FIELD_ENTITY_LABELS[field.entity]}
                <div class="secondary">{describeTypeLimit(field.inspectionTypeIds, typeOptions)}</div>
              </>
            )
          },
          { header: 'Type', renderCell: field => <FieldTypeCell field={field} /> },
          { header: 'Options', renderCell: field => <FieldFlags field={field} /> },
          { header: 'Status', renderCell: field => <ActiveBadge isActive={field.active} /> }
        ]}
        emptyState={
          <EmptyState
            icon={TextCursorInput}
            title="No custom fields yet"
            action={<LinkButton href="/admin/fields/new">Add the first field</LinkButton>}
          >
            Add a question for inspectors, or a formula such as 100 − POINTS() to score each inspection.
          </EmptyState>
        }
      />
    </>
  )
}

export const fieldRoutes = new Hono<BackOfficeEnv>().get('/', renderFields).route('/', fieldEditorRoutes)
