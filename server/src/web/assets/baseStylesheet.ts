import { defineStylesheet } from './assetRegistry'
import { COMPONENT_CSS } from './componentStyles'
import { FONT_FACE_CSS } from './fontFaces'
import { FORM_CSS } from './formStyles'
import { LAYOUT_CSS } from './layoutStyles'
import { TOKEN_CSS } from './tokenStyles'

export const BASE_STYLESHEET = defineStylesheet(
  'placard',
  [FONT_FACE_CSS, TOKEN_CSS, LAYOUT_CSS, COMPONENT_CSS, FORM_CSS].join('\n')
)
