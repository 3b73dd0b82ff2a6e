/** Uses the `scheme` of `app.json`. The server must list it among its allowed redirect URIs. */
export const AUTH_REDIRECT_URI = 'placard://sign-in'
