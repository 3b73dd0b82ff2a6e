import { desc, eq } from 'drizzle-orm'

import type { Message } from '@/domain/entities/records'

import type { Database } from '../Database'
import { messages } from '../schema'

/** Newest first. */
export async function listMessages(database: Database): Promise<Message[]> {
  return database.select().from(messages).orderBy(desc(messages.id))
}

export async function insertMessage(database: Database, message: Omit<Message, 'id'>): Promise<void> {
  await database.insert(messages).values(message)
}

export async function deleteMessage(database: Database, id: number): Promise<void> {
  await database.delete(messages).where(eq(messages.id, id))
}
