import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'

export type Column<Row> = { header: string; renderCell: (row: Row) => Child }

type TableProps<Row> = { label: string; columns: Column<Row>[]; rows: Row[] }

export function Table<Row>({ label, columns, rows }: TableProps<Row>): JSX.Element {
  return (
    <div class="card table-container" role="region" aria-label={label} tabindex={0}>
      <table class="table">
        <thead>
          <tr>
            {columns.map(column => (
              <th class="section-label" scope="col">
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(row => (
            <tr>
              {columns.map(column => (
                <td data-label={column.header}>{column.renderCell(row)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  )
}

/** The first cell of a row: a link to the record, above an optional second line. */
export function RecordLink({ href, title, detail }: { href: string; title: string; detail?: Child }): JSX.Element {
  return (
    <>
      <a class="record-link" href={href}>
        {title}
      </a>
      {detail && <div class="secondary">{detail}</div>}
    </>
  )
}
