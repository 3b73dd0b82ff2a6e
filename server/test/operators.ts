// Code outside server/ takes these from here: its own `drizzle-orm` is the app's copy, whose types do not match.
export { and, asc, desc, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm'
