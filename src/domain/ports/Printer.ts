/** Images in `html` must be `data:` URIs, because iOS loads no local file while printing. */
export type Printer = {
  /** Opens the system print dialog. Resolves also when the user cancels. */
  printHtml: (html: string) => Promise<void>
  /** Renders a temporary PDF named `fileName`, extension included, and resolves to its URI. */
  createPdf: (html: string, fileName: string) => Promise<string>
}
