import { type Child, createContext, useContext } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import type { FormState, FormValue } from './formState'
import { Notice } from './Notice'

const EMPTY_FORM: FormState = { values: {} }

const FormContext = createContext(EMPTY_FORM)

type FormProps = { state?: FormState; children: Child } & JSX.IntrinsicElements['form']

/** Posts to the current URL unless `action` is given. The fields inside read their values and errors from `state`. */
export function Form({ state = EMPTY_FORM, children, ...attributes }: FormProps): JSX.Element {
  const errors = Object.entries(state.errors ?? {})
  return (
    <form class="stack" method="post" novalidate {...attributes}>
      {errors.length > 0 && (
        <Notice tone="danger">
          {errors.length === 1 ? 'Correct this field and try again.' : 'Correct these fields and try again.'}
          <ul>
            {errors.map(([name, message]) => (
              <li>
                <a href={`#${getFieldId(name)}`}>{message}</a>
              </li>
            ))}
          </ul>
        </Notice>
      )}
      <FormContext.Provider value={state}>{children}</FormContext.Provider>
    </form>
  )
}

export function getFieldId(name: string): string {
  return `field-${name}`
}

export function useFormField(name: string): { value: FormValue; error: string | undefined } {
  const { values, errors } = useContext(FormContext)
  return { value: values[name], error: errors?.[name] }
}
