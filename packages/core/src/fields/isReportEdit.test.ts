import { describe, expect, test } from 'vitest'

import { isReportEdit } from './isReportEdit'

describe('isReportEdit', () => {
  test.each([
    [{ kind: 'save_violation' }, true],
    [{ kind: 'delete_correction' }, true],
    [{ kind: 'save_note' }, false],
    [{ kind: 'set_field_value', definition: { type: 'text', isOnReport: true } }, true],
    [{ kind: 'set_field_value', definition: { type: 'number', isOnReport: false } }, true],
    [{ kind: 'set_field_value', definition: { type: 'text', isOnReport: false } }, false],
    [{ kind: 'set_photo_caption', isPhotoLinked: true }, true],
    [{ kind: 'delete_photo', isPhotoLinked: false }, false],
    [{ kind: 'set_photo_location', isPhotoLinked: true }, false]
  ] as const)('%j returns %s', (edit, expected) => {
    expect(isReportEdit(edit)).toBe(expected)
  })
})
