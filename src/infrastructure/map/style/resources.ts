export const FONTS = { regular: 'PublicSans-Regular', bold: 'PublicSans-SemiBold' } as const

/** The URLs from which a map view loads the glyphs and the sprite, given the directory that holds them. */
export function getResourceUrls(directoryUrl: string): { glyphs: string; sprite: string } {
  return { glyphs: `${directoryUrl}/{fontstack}/{range}.pbf`, sprite: `${directoryUrl}/sprite` }
}
