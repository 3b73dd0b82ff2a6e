import { type Column as DatabaseColumn, eq, type SQL } from 'drizzle-orm'
import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Check, CirclePause, Plus, Search, SearchX, Upload } from 'lucide-static'
import {
  Badge,
  Button,
  type Column,
  createOptions,
  EmptyState,
  Form,
  LinkButton,
  type Page,
  Pagination,
  SelectField,
  Table,
  TextField
} from '../components'
import { parseId } from './editors'

type FilterBarProps = { url: string; placeholder: string; children?: Child }

/** A search field named `q`, followed by `children`. Each field shows the query parameter of its name in `url`. */
export function FilterBar({ url, placeholder, children }: FilterBarProps): JSX.Element {
  const { pathname, searchParams } = new URL(url)
  return (
    <Form
      state={{ values: Object.fromEntries(searchParams) }}
      method="get"
      action={pathname}
      class="filter-bar"
      role="search"
    >
      <TextField name="q" label="Search" type="search" placeholder={placeholder} />
      {children}
      <Button icon={Search}>Search</Button>
    </Form>
  )
}

export function ActiveFilter(): JSX.Element {
  const options = createOptions({ active: 'Active', inactive: 'Inactive' })
  return <SelectField name="status" label="Status" emptyLabel="All" options={options} />
}

export function matchActiveFilter(status: string | undefined, column: DatabaseColumn): SQL | undefined {
  return status ? eq(column, status === 'active') : undefined
}

export function matchIdFilter(text: string | undefined, column: DatabaseColumn): SQL | undefined {
  const id = parseId(text)
  return id ? eq(column, id) : undefined
}

export function ActiveBadge({ isActive }: { isActive: boolean }): JSX.Element {
  return isActive ? (
    <Badge tone="success" icon={Check}>
      Active
    </Badge>
  ) : (
    <Badge icon={CirclePause}>Inactive</Badge>
  )
}

type ListActionsProps = { newHref: string; newLabel: string; importKind?: string }

export function ListActions({ newHref, newLabel, importKind }: ListActionsProps): JSX.Element {
  return (
    <>
      {importKind && (
        <LinkButton href={`/admin/import?kind=${importKind}`} icon={Upload}>
          Import
        </LinkButton>
      )}
      <LinkButton href={newHref} variant="primary" icon={Plus}>
        {newLabel}
      </LinkButton>
    </>
  )
}

type PagedTableProps<Row> = {
  url: string
  label: string
  page: Page<Row>
  columns: Column<Row>[]
  /** Shown when there are no rows and `url` has no filter. */
  emptyState: Child
}

export function PagedTable<Row>({ url, label, page, columns, emptyState }: PagedTableProps<Row>): JSX.Element {
  const { pathname, searchParams } = new URL(url)
  if (page.rows.length > 0) {
    return (
      <>
        <Table label={label} columns={columns} rows={page.rows} />
        <Pagination url={url} page={page} />
      </>
    )
  }
  if (![...searchParams.values()].some(Boolean)) return <>{emptyState}</>
  return (
    <EmptyState icon={SearchX} title="Nothing matches" action={<LinkButton href={pathname}>Clear search</LinkButton>}>
      Check the spelling, or search with fewer words and filters.
    </EmptyState>
  )
}
