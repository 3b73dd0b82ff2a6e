import { isCalendarDate, MAX_SHORT_TEXT_LENGTH } from '@placard/core'
import { z } from 'zod'
import { formatNumber, type Option } from '../components'

// Each schema converts one posted field. `subject` names the field in its error messages, such as "the site name".

/** A comma is accepted only as a thousands separator, so that `1,5` is an error and never 15. */
const NUMBER_PATTERN = /^-?(\d+(\.\d*)?|\.\d+|[1-9]\d{0,2}(,\d{3})+(\.\d*)?)$/

type Range = { min: number; max: number }

export const checkboxSchema: z.ZodType<boolean> = z.string().optional().transform(Boolean)

export function createTextSchema(subject: string, maxLength = MAX_SHORT_TEXT_LENGTH): z.ZodString {
  return z
    .string(`Enter ${subject}.`)
    .trim()
    .min(1, `Enter ${subject}.`)
    .max(maxLength, `Shorten ${subject} to ${formatNumber(maxLength)} characters or fewer.`)
}

/** Converts a blank or missing field to null. */
export function allowBlank<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return z.preprocess(value => (String(value ?? '').trim() === '' ? null : value), schema.nullable())
}

export function createOptionalTextSchema(subject: string, maxLength?: number): z.ZodType<string | null> {
  return allowBlank(createTextSchema(subject, maxLength))
}

export function createEmailSchema(subject: string): z.ZodType<string> {
  return createTextSchema(subject, 254).pipe(z.email(`Enter ${subject} in the form name@example.org.`))
}

export function createDateSchema(subject: string): z.ZodType<string> {
  const message = `Enter ${subject} as a date between 1900 and 2199.`
  return z.string(message).refine(text => isCalendarDate(text) && text >= '1900' && text < '2200', message)
}

function createNumberTextSchema(message: string): z.ZodType<number> {
  return z
    .string(message)
    .trim()
    .regex(NUMBER_PATTERN, message)
    .transform(text => Number(text.replaceAll(',', '')))
    .pipe(z.number(message))
}

export function createNumberSchema(subject: string, range?: Range): z.ZodType<number> {
  if (!range) return createNumberTextSchema(`Enter ${subject} as a number, such as 1500 or 1.5.`)
  const message = `Enter ${subject} as a number from ${range.min} to ${range.max}.`
  return createNumberTextSchema(message).refine(value => value >= range.min && value <= range.max, message)
}

export function createIntegerSchema(subject: string, { min, max }: Range): z.ZodType<number> {
  const message = `Enter ${subject} as a whole number from ${min} to ${formatNumber(max)}.`
  return createNumberTextSchema(message).refine(
    value => Number.isInteger(value) && value >= min && value <= max,
    message
  )
}

/** Accepts only the values of `options`, which keeps another agency's ids out. */
export function createOptionSchema(subject: string, options: Option[]): z.ZodType<string> {
  const message = `Choose ${subject}.`
  return z.string(message).refine(value => options.some(option => option.value === value), message)
}

export function createOptionListSchema(subject: string, options: Option[]): z.ZodType<string[]> {
  return z.array(createOptionSchema(subject, options)).default([])
}
