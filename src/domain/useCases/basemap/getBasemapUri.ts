import { type BasemapFileDependencies, listBasemapPaths } from './basemapFiles'

/** The archive on the phone, which stays in use until `updateBasemap` has replaced it. */
export async function getBasemapUri(dependencies: BasemapFileDependencies): Promise<string | null> {
  const [path] = await listBasemapPaths(dependencies)

  return path ? dependencies.fileStore.getUri(path) : null
}
