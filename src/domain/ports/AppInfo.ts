export type AppInfo = {
  version: string
}
