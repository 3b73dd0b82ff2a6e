import type { Context } from 'hono'
import type { z } from 'zod'
import { ApiError } from '../../errors'

export type FormValue = string | number | boolean | string[] | null | undefined

/** What a form shows: each field's value and error message, by field name. */
export type FormState = { values: Record<string, FormValue>; errors?: Record<string, string> }

/** `data` is undefined when validation failed. `form` then holds the errors and always holds what was typed. */
export type ParsedForm<Data> = { data: Data | undefined; form: FormState }

export function parseFormValues<Data>(values: FormState['values'], schema: z.ZodType<Data>): ParsedForm<Data> {
  const { data, error } = schema.safeParse(values)
  const errors: Record<string, string> = {}
  for (const issue of error?.issues ?? []) errors[String(issue.path[0])] ??= issue.message
  return { data, form: { values, errors } }
}

/** Reads the posted text fields. A field whose name ends in `[]` becomes an array, under the name without brackets. */
export async function readFormValues(context: Context): Promise<FormState['values']> {
  const body = await context.req.parseBody().catch((error: Error) => {
    if (!(error instanceof TypeError)) throw error
    throw new ApiError('invalid_request', 'The form body is malformed or incomplete')
  })
  const values: FormState['values'] = {}
  for (const [name, value] of Object.entries(body)) {
    const texts = [value]
      .flat()
      .filter(entry => typeof entry === 'string')
      // PostgreSQL cannot store NUL, and browsers post each line break as CRLF.
      .map(text => text.replaceAll('\0', '').replaceAll('\r\n', '\n'))
    if (name.endsWith('[]')) values[name.slice(0, -2)] = texts
    else values[name] = texts[0]
  }
  return values
}

export async function parseForm<Data>(context: Context, schema: z.ZodType<Data>): Promise<ParsedForm<Data>> {
  return parseFormValues(await readFormValues(context), schema)
}

export function addFormError(form: FormState, name: string, message: string): FormState {
  return { values: form.values, errors: { ...form.errors, [name]: message } }
}
