import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Hono } from 'hono'
import { describe, expect, it, onTestFinished } from 'vitest'
import { ApiError } from '../../errors'
import { createMediaStore, TEMPORARY_KEY_PREFIX } from '../../mediaStore'
import { receiveUpload } from './receiveUpload'

const MAX_BYTES = 100_000

/** Posts `body` to a route that calls `receiveUpload`, and returns its result or error code with the files left behind. */
async function postUpload(request: RequestInit) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'placard-media-'))
  onTestFinished(() => rm(mediaDirectory, { recursive: true }))
  const app = new Hono()
    .post('/', async context => context.json(await receiveUpload(context, createMediaStore(mediaDirectory), MAX_BYTES)))
    .onError((error, context) => context.json(error instanceof ApiError ? error.code : error.message))
  const result: unknown = await (await app.request('/', { method: 'POST', ...request })).json()
  return { result, fileCount: (await readdir(join(mediaDirectory, TEMPORARY_KEY_PREFIX))).length }
}

function buildBody(byteCount: number): FormData {
  const body = new FormData()
  body.set('file', new File([new Uint8Array(byteCount)], 'Café sites.csv'))
  body.set('kind', 'sites')
  return body
}

describe('receiveUpload', () => {
  it('returns the fields and the stored file of an upload at the limit', async () => {
    expect(await postUpload({ body: buildBody(MAX_BYTES) })).toMatchObject({
      result: { values: { kind: 'sites' }, file: { fileName: 'Café sites.csv' } },
      fileCount: 1
    })
  })

  it('refuses a file past the limit and keeps none of it', async () => {
    expect(await postUpload({ body: buildBody(MAX_BYTES + 1) })).toEqual({ result: 'payload_too_large', fileCount: 0 })
  })

  it('refuses a body that ends early and keeps none of it', async () => {
    const body = '--b\r\nContent-Disposition: form-data; name="file"; filename="sites.csv"\r\n\r\nname,address'
    expect(await postUpload({ body, headers: { 'Content-Type': 'multipart/form-data; boundary=b' } })).toEqual({
      result: 'invalid_request',
      fileCount: 0
    })
  })
})
