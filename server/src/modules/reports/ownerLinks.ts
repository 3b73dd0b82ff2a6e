import { and, eq, isNull } from 'drizzle-orm'
import type { Config } from '../../config'
import type { Executor } from '../../database/connection'
import { ownerLinks } from '../../database/schema'
import { generateToken } from '../auth/tokens'

const isActiveLink = isNull(ownerLinks.revokedAt)

export function getOwnerLinkPath(token: string): string {
  return `/reports/${token}`
}

export function getOwnerLinkUrl(config: Config, token: string): string {
  return config.publicUrl + getOwnerLinkPath(token)
}

/** Does nothing when the inspection already has an active link. */
export async function createOwnerLink(executor: Executor, inspectionId: string): Promise<void> {
  await executor.insert(ownerLinks).values({ token: generateToken(), inspectionId }).onConflictDoNothing()
}

export async function revokeOwnerLink(executor: Executor, inspectionId: string, revokedAt: Date): Promise<void> {
  await executor
    .update(ownerLinks)
    .set({ revokedAt })
    .where(and(eq(ownerLinks.inspectionId, inspectionId), isActiveLink))
}

export async function findOwnerToken(executor: Executor, inspectionId: string): Promise<string | undefined> {
  const [link] = await executor
    .select()
    .from(ownerLinks)
    .where(and(eq(ownerLinks.inspectionId, inspectionId), isActiveLink))
  return link?.token
}

export async function findLinkedInspectionId(executor: Executor, token: string): Promise<string | undefined> {
  const [link] = await executor
    .select()
    .from(ownerLinks)
    .where(and(eq(ownerLinks.token, token), isActiveLink))
  return link?.inspectionId
}
