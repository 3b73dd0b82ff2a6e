import { and, count, countDistinct, eq, getTableColumns, gt, gte, or, sql, type Column, type SQL } from 'drizzle-orm'
import type { Transaction } from '../../database/connection'
import { agencies, inspections, sites } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import type { Dependencies } from '../../dependencies'
import type { AppUser } from '../auth/appUser'
import { isOpenInspection, matchVisibleInspections } from '../inspections/conditions'
import { loadSites } from '../sites/loadSites'
import { decodeCursor, encodeCursor, type Snapshot } from './cursor'
import { loadInspectionBodies } from './loadInspectionBodies'
import { loadLibraryItems, loadSettings } from './loadSettings'
import type { SyncPage } from './schemas'

const INSPECTIONS_PER_PAGE = 500
const SUBMITTED_RETENTION_MILLISECONDS = 30 * 24 * 60 * 60 * 1000

function matchScope(user: AppUser, now: Date): SQL | undefined {
  return and(
    matchVisibleInspections(user),
    or(isOpenInspection, gte(inspections.submittedAt, new Date(now.getTime() - SUBMITTED_RETENTION_MILLISECONDS)))
  )
}

/** The upper bound excludes ids that a restored dump brought from another cluster, which would otherwise always match. */
function matchChangedSince(column: Column, snapshot: Snapshot | null): SQL<boolean> {
  if (snapshot === null) return sql`true`
  const wasInvisible = sql`${column} >= ${snapshot.xmax}::xid8 or ${column} = any(${sql.param(snapshot.runningXids)}::xid8[])`
  return sql`((${wasInvisible}) and ${column} < pg_snapshot_xmax(pg_current_snapshot()))`
}

/** The next download starts from `currentSnapshot`, so it misses no late commit and repeats nothing during a long one. */
async function readPosition(
  transaction: Transaction,
  user: AppUser
): Promise<{ epoch: string; currentSnapshot: Snapshot }> {
  const { rows } = await transaction.execute<{ epoch: string; currentSnapshot: Snapshot }>(sql`
    select
      md5(concat_ws(':', extract(epoch from pg_postmaster_start_time()), oid, 'inspections'::regclass::oid, ${user.id}::text)) as epoch,
      json_build_object(
        'xmax', pg_snapshot_xmax(pg_current_snapshot())::text,
        'runningXids', array(select pg_snapshot_xip(pg_current_snapshot())::text)
      ) as "currentSnapshot"
    from pg_database where datname = current_database()`)
  return getFirstRow(rows)
}

async function loadChangedCatalog(
  transaction: Transaction,
  user: AppUser,
  snapshot: Snapshot | null
): Promise<Pick<SyncPage, 'settings' | 'libraryItems'>> {
  const { hasNewSettings, hasNewLibrary } = getFirstRow(
    await transaction
      .select({
        hasNewSettings: matchChangedSince(agencies.changeXid, snapshot),
        hasNewLibrary: matchChangedSince(agencies.libraryChangeXid, snapshot)
      })
      .from(agencies)
      .where(eq(agencies.id, user.agencyId))
  )
  return {
    settings: hasNewSettings ? await loadSettings(transaction, user) : null,
    libraryItems: hasNewLibrary ? await loadLibraryItems(transaction, user.agencyId) : null
  }
}

async function countRecords(
  transaction: Transaction,
  condition: SQL | undefined
): Promise<{ inspectionCount: number; siteCount: number }> {
  return getFirstRow(
    await transaction
      .select({ inspectionCount: count(), siteCount: countDistinct(inspections.siteId) })
      .from(inspections)
      .innerJoin(sites, eq(sites.id, inspections.siteId))
      .where(condition)
  )
}

async function loadScope(
  transaction: Transaction,
  isInScope: SQL | undefined,
  knownHash: string | null
): Promise<{ hash: string; ids: string[] | null }> {
  const { hash } = getFirstRow(
    await transaction
      .select({
        hash: sql<string>`md5(coalesce(string_agg(uuid_send(${inspections.id}), '' order by ${inspections.id}), ''))`
      })
      .from(inspections)
      .where(isInScope)
  )
  if (hash === knownHash) return { hash, ids: null }
  const rows = await transaction.select({ id: inspections.id }).from(inspections).where(isInScope)
  return { hash, ids: rows.map(row => row.id) }
}

async function readPage(
  transaction: Transaction,
  user: AppUser,
  since: string | undefined,
  now: Date
): Promise<SyncPage> {
  const { epoch, currentSnapshot } = await readPosition(transaction, user)
  const { snapshot, scopeHash, page } = decodeCursor(since, epoch)
  const isInScope = matchScope(user, now)
  const isChanged = and(
    isInScope,
    or(matchChangedSince(inspections.changeXid, snapshot), matchChangedSince(sites.changeXid, snapshot))
  )

  const rows = await transaction
    .select(getTableColumns(inspections))
    .from(inspections)
    .innerJoin(sites, eq(sites.id, inspections.siteId))
    .where(and(isChanged, page && gt(inspections.id, page.afterId)))
    .orderBy(inspections.id)
    .limit(INSPECTIONS_PER_PAGE + 1)
  const pageRows = rows.slice(0, INSPECTIONS_PER_PAGE)
  const siteIds = [...new Set(pageRows.map(row => row.siteId))]
  const afterId = rows.length > INSPECTIONS_PER_PAGE ? pageRows.at(-1)?.id : undefined

  const catalog = page ? { settings: null, libraryItems: null } : await loadChangedCatalog(transaction, user, snapshot)
  const totals = page?.totals ?? {
    ...(afterId
      ? await countRecords(transaction, isChanged)
      : { inspectionCount: pageRows.length, siteCount: siteIds.length }),
    libraryItemCount: catalog.libraryItems?.length ?? 0
  }
  const content = {
    ...catalog,
    totals,
    sites: await loadSites(transaction, user.agencyId, siteIds),
    inspections: await loadInspectionBodies(transaction, pageRows)
  }
  const nextSnapshot = page?.nextSnapshot ?? currentSnapshot

  if (afterId) {
    // An inspection on this page can leave the scope before the last one, so the phone's hash is no longer known.
    const cursor = encodeCursor({ epoch, snapshot, scopeHash: null, page: { afterId, nextSnapshot, totals } })
    return { ...content, cursor, hasMore: true, inspectionIds: null }
  }
  const scope = await loadScope(transaction, isInScope, scopeHash)
  return {
    ...content,
    cursor: encodeCursor({ epoch, snapshot: nextSnapshot, scopeHash: scope.hash }),
    hasMore: false,
    inspectionIds: scope.ids
  }
}

/** Reads from one snapshot, so that an inspection's version matches its child rows. */
export function loadSyncPage(
  { clock, database }: Dependencies,
  user: AppUser,
  since: string | undefined
): Promise<SyncPage> {
  return database.transaction(transaction => readPage(transaction, user, since, clock.now()), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only'
  })
}
