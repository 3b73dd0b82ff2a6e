export type Sharing = {
  /** Opens the system share sheet for the PDF at `uri`. Resolves also when the user cancels. */
  sharePdf: (uri: string, dialogTitle: string) => Promise<void>
}
