/** Each method opens the system share sheet, and resolves also when the user cancels. */
export type Sharing = {
  sharePdf: (uri: string, dialogTitle: string) => Promise<void>
  /** `uri` is a JPEG file. */
  shareImage: (uri: string, dialogTitle: string) => Promise<void>
  shareText: (text: string, dialogTitle: string) => Promise<void>
}
