export const MAX_LONG_TEXT_LENGTH = 4000
/** Applies to captions, reasons, names and titles. */
export const MAX_SHORT_TEXT_LENGTH = 500

export const MAX_PHOTO_COUNT = 50
export const MAX_PHOTO_BYTES = 1_500_000
export const MAX_PHOTO_EDGE_PIXELS = 2048

export const MAX_SIGNATURE_PATH_LENGTH = 100_000
export const MAX_JSON_BODY_BYTES = 1_000_000
export const MAX_OUTBOX_BATCH_ITEM_COUNT = 200
export const MAX_MAP_FEATURE_COUNT = 2000
export const MAX_IMPORT_BYTES = 1_000_000_000
