import { buildErrorResponse } from '@dev/jest/createMockApi'
import { setUpSyncTest } from '@dev/jest/setUpSyncTest'

import { DownloadError } from '@/domain/ports/FileStore'
import { readSession } from '@/domain/useCases/session/storedSession'

const UNAUTHENTICATED = buildErrorResponse(401, 'unauthenticated')

test('five requests that get 401 together share one refresh', async () => {
  const { api, dependencies } = await setUpSyncTest()
  api.enqueueResponses('GET /inspectors', ...Array.from({ length: 5 }, () => UNAUTHENTICATED))

  await Promise.all(Array.from({ length: 5 }, () => dependencies.api.listActiveInspectors()))

  expect(api.listRequests('POST /auth/token')).toHaveLength(1)
})

test('refreshed tokens are stored for the next launch', async () => {
  const { api, dependencies } = await setUpSyncTest()
  api.enqueueResponses('GET /inspectors', UNAUTHENTICATED)

  await dependencies.api.listActiveInspectors()

  expect((await readSession(dependencies))?.tokens).toEqual({ accessToken: 'access-2', refreshToken: 'refresh-2' })
})

test('a second 401 is not refreshed again', async () => {
  const { api, dependencies } = await setUpSyncTest()
  api.enqueueResponses('GET /inspectors', UNAUTHENTICATED, UNAUTHENTICATED)

  await expect(dependencies.api.listActiveInspectors()).rejects.toMatchObject({ code: 'unauthenticated' })

  expect(api.listRequests('POST /auth/token')).toHaveLength(1)
})

test.each([
  ['a network failure', 'network_failure' as const, 'network_failure'],
  ['a 500', buildErrorResponse(500, 'internal_error'), 'internal_error'],
  ['a proxy’s 400', { status: 400, body: {}, isFromApi: false }, 'non_api_response']
])('%s during a refresh keeps the session', async (_name, response, code) => {
  const { api, dependencies } = await setUpSyncTest()
  api.enqueueResponses('GET /inspectors', UNAUTHENTICATED)
  api.enqueueResponses('POST /auth/token', response)

  await expect(dependencies.api.listActiveInspectors()).rejects.toMatchObject({ code })

  expect((await readSession(dependencies))?.tokens?.refreshToken).toBe('refresh-1')
})

test('a captive portal’s 401 causes no refresh', async () => {
  const { api, dependencies } = await setUpSyncTest()
  api.enqueueResponses('GET /inspectors', { status: 401, body: '<html>Log in</html>', isFromApi: false })

  await expect(dependencies.api.listActiveInspectors()).rejects.toMatchObject({ code: 'non_api_response' })

  expect(api.listRequests('POST /auth/token')).toEqual([])
})

test('a truncated JSON body is not an API response', async () => {
  const { api, dependencies } = await setUpSyncTest()
  api.enqueueResponses('GET /sync', { status: 200, body: '{"cursor":"abc","inspe' })

  await expect(dependencies.api.getSyncPage(null)).rejects.toMatchObject({ code: 'non_api_response' })
})

test('a file download that gets 401 is repeated with the refreshed token', async () => {
  const { dependencies } = await setUpSyncTest()
  const download = jest
    .mocked(dependencies.fileStore.download)
    .mockRejectedValueOnce(new DownloadError('/photos/photo-1', 401))

  await dependencies.api.downloadPhoto('photo-1', 'photo-1.jpg')

  expect(download).toHaveBeenLastCalledWith(expect.objectContaining({ headers: { Authorization: 'Bearer access-2' } }))
})
