// Code outside server/ takes these from here: its own `drizzle-orm` is the app's copy, whose types do not match.
export { and, eq, inArray, sql } from 'drizzle-orm'
