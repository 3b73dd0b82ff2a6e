export type AuthBrowser = {
  /** The `redirect_uri` that returns to the app. */
  redirectUri: string
  /** Opens `url` in the system browser. Resolves to the full redirect URL, or to null when the user closes the browser. */
  openAuthSession: (url: string) => Promise<string | null>
}
