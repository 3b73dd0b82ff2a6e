import type { RateLimit } from '../../rateLimit'

export const MAX_PROOF_PHOTO_COUNT = 4
/** Owners upload straight from a phone camera, without the app's compression. */
export const MAX_PROOF_PHOTO_MEGABYTES = 10
export const MAX_PROOF_PHOTO_BYTES = MAX_PROOF_PHOTO_MEGABYTES * 1_000_000
export const MAX_PROOF_PHOTO_EDGE_PIXELS = 10_000

/** Counted for each inspection. */
export const PROOF_RATE_LIMIT: RateLimit = { name: 'proof', requestCount: 30, durationSeconds: 3600 }
