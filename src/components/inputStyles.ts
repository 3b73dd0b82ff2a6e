import { MIN_TOUCH_TARGET, RADII, SPACING, TEXT_STYLES } from '@placard/core'

import { FONT_FAMILIES } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'

/** The frame and the text that every input shares. */
export const useInputStyles = createStyles(colors => ({
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: RADII.control,
    borderWidth: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  text: {
    color: colors.text,
    fontFamily: FONT_FAMILIES[400],
    fontSize: TEXT_STYLES.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0
  }
}))
