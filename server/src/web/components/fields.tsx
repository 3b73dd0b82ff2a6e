import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { ChevronDown, CircleAlert } from 'lucide-static'
import { getFieldId, useFormField } from './Form'
import { Icon } from './Icon'

export type Option = { value: string; label: string; hint?: string }

/** `id` is needed only when two fields of one page have the same `name`. */
type FieldProps = { name: string; label: string; hint?: Child; isOptional?: boolean; id?: string }

type ControlAttributes = { id: string; name: string; 'aria-describedby': string; 'aria-invalid': 'true' | undefined }

export function createOptions(labelsByValue: Record<string, string>): Option[] {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }))
}

function FieldMessages({ id, name, hint }: { id: string; name: string; hint?: Child }): JSX.Element {
  const { error } = useFormField(name)
  return (
    <div id={`${id}-messages`} hidden={!error && !hint}>
      {error && (
        <p class="field-error">
          <Icon svg={CircleAlert} />
          {error}
        </p>
      )}
      {hint && <p class="secondary">{hint}</p>}
    </div>
  )
}

function Field(props: FieldProps & { renderControl: (attributes: ControlAttributes, value: string) => Child }) {
  const { name, label, hint, isOptional, id = getFieldId(name), renderControl } = props
  const { value, error } = useFormField(name)
  return (
    <div class="field">
      <label class="field-label" for={id}>
        {label}
        {isOptional && <span class="secondary"> (optional)</span>}
      </label>
      {renderControl(
        { id, name, 'aria-describedby': `${id}-messages`, 'aria-invalid': error ? 'true' : undefined },
        String(value ?? '')
      )}
      <FieldMessages id={id} name={name} hint={hint} />
    </div>
  )
}

/** Any `<input>` with a label. The value of a password or file input is never sent back to the browser. */
export function TextField(props: FieldProps & JSX.IntrinsicElements['input']): JSX.Element {
  const { name, label, hint, isOptional, id, type = 'text', ...inputAttributes } = props
  const hasValue = type !== 'password' && type !== 'file'
  return (
    <Field
      {...{ name, label, hint, isOptional, id }}
      renderControl={(attributes, value) => (
        <input class="input" type={type} value={hasValue ? value : undefined} {...attributes} {...inputAttributes} />
      )}
    />
  )
}

export function TextAreaField({ rows = 4, ...field }: FieldProps & { rows?: number }): JSX.Element {
  return (
    <Field
      {...field}
      renderControl={(attributes, value) => (
        <textarea class="input" rows={rows} {...attributes}>
          {value}
        </textarea>
      )}
    />
  )
}

/** `emptyLabel` adds a first option whose value is the empty string. */
export function SelectField(props: FieldProps & { options: Option[]; emptyLabel?: string }): JSX.Element {
  const { options, emptyLabel, ...field } = props
  return (
    <Field
      {...field}
      renderControl={(attributes, value) => (
        <div class="select">
          <select class="input" {...attributes}>
            {emptyLabel !== undefined && <option value="">{emptyLabel}</option>}
            {options.map(option => (
              <option value={option.value} selected={option.value === value}>
                {option.label}
              </option>
            ))}
          </select>
          <Icon svg={ChevronDown} />
        </div>
      )}
    />
  )
}

/** Posts `on` when checked, and nothing otherwise. */
export function CheckboxField({ name, label, hint, id = getFieldId(name) }: FieldProps): JSX.Element {
  const { value } = useFormField(name)
  return (
    <div>
      <label class="choice">
        <input type="checkbox" id={id} name={name} checked={Boolean(value)} aria-describedby={`${id}-messages`} />
        <span>
          {label}
          {hint && <span class="secondary">{hint}</span>}
        </span>
      </label>
      <FieldMessages id={id} name={name} />
    </div>
  )
}

/** Radio buttons, or checkboxes that post an array when `isMultiple` is set. */
export function ChoiceField(props: FieldProps & { options: Option[]; isMultiple?: boolean }): JSX.Element {
  const { name, label, hint, id = getFieldId(name), options, isMultiple } = props
  const selectedValues = [useFormField(name).value].flat()
  return (
    <fieldset class="field" id={id} aria-describedby={`${id}-messages`}>
      <legend class="field-label">{label}</legend>
      <div class={options.some(option => option.hint) ? undefined : 'choices'}>
        {options.map(option => (
          <label class="choice">
            <input
              type={isMultiple ? 'checkbox' : 'radio'}
              name={isMultiple ? `${name}[]` : name}
              value={option.value}
              checked={selectedValues.includes(option.value)}
            />
            <span>
              {option.label}
              {option.hint && <span class="secondary">{option.hint}</span>}
            </span>
          </label>
        ))}
      </div>
      <FieldMessages id={id} name={name} hint={hint} />
    </fieldset>
  )
}

export function HiddenField({ name }: { name: string }): JSX.Element {
  return <input type="hidden" name={name} value={String(useFormField(name).value ?? '')} />
}
