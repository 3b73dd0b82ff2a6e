import { randomUUID } from 'node:crypto'
import { getCalendarDate, type FieldValue, type FieldValueRecord } from '@placard/core'
import dayjs from 'dayjs'
import timezone from 'dayjs/plugin/timezone'
import utc from 'dayjs/plugin/utc'
import memoize from 'lodash/memoize'
import { getPhotoKey } from '../../../server/src/modules/photos/photoFiles'
import type { SceneName } from '../photos/scenes'
import { createRandom, type Random } from '../random'
import { createRowSet, type RowSet } from './rowSet'

dayjs.extend(utc)
dayjs.extend(timezone)

export const TIME_ZONE = 'America/Los_Angeles'

const RANDOM_SEED = 2200
const MILLISECONDS_PER_MINUTE = 60_000
/** No scripted event of today is later than this minute. */
const LAST_SCRIPTED_MINUTE = 9 * 60 + 40

type RecordKind = 'user' | 'inspectionType' | 'libraryItem' | 'field' | 'parcel' | 'site' | 'contact'

export type SeedContext = {
  agencyId: string
  today: string
  random: Random
  /** The builders append to these. */
  rows: RowSet
  scenesByMediaKey: Map<string, SceneName>
  /** Returns the same UUID on every call with the same `kind` and `key`. */
  getId: (kind: RecordKind, key: string) => string
  /** Converts the agency's local time. Early in the day, today's times are compressed so that none is in the future. */
  getInstant: (date: string, minuteOfDay: number) => Date
}

export function createSeedContext(now: Date): SeedContext {
  const today = getCalendarDate(now, TIME_ZONE)
  const getMidnight = memoize((date: string) => dayjs.tz(date, TIME_ZONE).valueOf())
  const elapsedMinutes = (now.getTime() - getMidnight(today)) / MILLISECONDS_PER_MINUTE
  const todayScale = Math.min(1, elapsedMinutes / LAST_SCRIPTED_MINUTE)
  return {
    agencyId: randomUUID(),
    today,
    random: createRandom(RANDOM_SEED),
    rows: createRowSet(),
    scenesByMediaKey: new Map(),
    getId: memoize<SeedContext['getId']>(
      () => randomUUID(),
      (kind, key) => `${kind}/${key}`
    ),
    getInstant: (date, minuteOfDay) =>
      new Date(getMidnight(date) + minuteOfDay * (date === today ? todayScale : 1) * MILLISECONDS_PER_MINUTE)
  }
}

export function toFieldValueRecords(
  { getId }: SeedContext,
  recordId: string,
  valuesByKey: Record<string, FieldValue>
): FieldValueRecord[] {
  return Object.entries(valuesByKey).map(([key, value]) => ({ defId: getId('field', key), recordId, value }))
}

/** Returns the MediaStore key under which the scene will be stored. */
export function reserveMediaKey(context: SeedContext, inspectionId: string, photoId: string, scene: SceneName): string {
  const mediaKey = getPhotoKey(inspectionId, photoId)
  context.scenesByMediaKey.set(mediaKey, scene)
  return mediaKey
}
