import type { ErrorCode } from './errors'
import type { OutboxItem } from './outbox'

/** A UTF-16 unit takes at most three bytes in UTF-8, which keeps a batch under the API's limit of 1 MB. */
const MAX_BATCH_PAYLOAD_LENGTH = 300_000

/** These say nothing about the item. After any other failure it goes alone, so that it cannot fail a whole batch. */
const ITEM_INDEPENDENT_ERROR_CODES: ErrorCode[] = [
  'database_unavailable',
  'network_failure',
  'non_api_response',
  'rate_limited',
  'version_conflict'
]

/** Returns the leading `items` that go in one request. */
export function takeUploadBatch<Item extends OutboxItem>(items: Item[]): Item[] {
  let payloadLength = 0
  const firstExcludedIndex = items.findIndex(item => {
    payloadLength += JSON.stringify(item.edit.payload).length
    return isSentAlone(item) || payloadLength > MAX_BATCH_PAYLOAD_LENGTH
  })

  return firstExcludedIndex === -1 ? items : items.slice(0, Math.max(firstExcludedIndex, 1))
}

function isSentAlone({ edit, errorCode }: OutboxItem): boolean {
  return edit.kind === 'upload_photo' || (errorCode !== null && !ITEM_INDEPENDENT_ERROR_CODES.includes(errorCode))
}
