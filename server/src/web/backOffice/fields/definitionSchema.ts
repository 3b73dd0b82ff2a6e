import {
  FIELD_ENTITIES,
  FIELD_TYPES,
  type FieldDefinition,
  findFormulaError,
  MAX_FORMULA_LENGTH,
  MAX_LONG_TEXT_LENGTH
} from '@placard/core'
import { z } from 'zod'
import type { Option } from '../../components'
import {
  checkboxSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createOptionListSchema,
  createTextSchema
} from '../fieldSchemas'

const MAX_KEY_LENGTH = 60

export type DefinitionDraft = Omit<FieldDefinition, 'id'>

type DefinitionContext = {
  /** Undefined for a new field. */
  definition: FieldDefinition | undefined
  otherDefinitions: FieldDefinition[]
  typeOptions: Option[]
  hasValues: boolean
}

function parseChoices(text: string | null): string[] {
  return [
    ...new Set(
      text
        ?.split('\n')
        .map(line => line.trim())
        .filter(Boolean)
    )
  ]
}

function findOwnFormulaError(definition: DefinitionDraft, definitions: FieldDefinition[]): string | null {
  if (!definition.formula) return null
  return findFormulaError(
    { ...definition, formula: definition.formula },
    definitions.filter(other => other !== definition)
  )
}

/** Returns a formula field that works today, and would show "Formula error" if `draft` replaced `definition`. */
function findBrokenDependent(
  draft: DefinitionDraft,
  { definition, otherDefinitions }: DefinitionContext
): FieldDefinition | undefined {
  if (!definition) return undefined
  return otherDefinitions.find(
    other =>
      other.active &&
      findOwnFormulaError(other, [...otherDefinitions, { ...draft, id: definition.id }]) &&
      !findOwnFormulaError(other, [...otherDefinitions, definition])
  )
}

/** Returns the field name and message of the first rule that `draft` breaks. */
function findProblem(draft: DefinitionDraft, context: DefinitionContext): [name: string, message: string] | undefined {
  const { definition, otherDefinitions, hasValues } = context
  if (hasValues && draft.entity !== definition?.entity)
    return ['entity', 'This field already has answers, so what it belongs to cannot change. Add a new field instead.']
  if (hasValues && draft.type !== definition?.type)
    return ['type', 'This field already has answers, so its type cannot change. Add a new field instead.']
  if (draft.choices?.length === 0) return ['choices', 'Enter at least one choice.']
  if (draft.type === 'formula' && !draft.formula) return ['formula', 'Enter the formula.']

  // A formula that is already broken can still be deactivated.
  const isUnchangedAndInactive = !draft.active && draft.formula === definition?.formula
  const formulaError = isUnchangedAndInactive ? null : findOwnFormulaError(draft, otherDefinitions)
  if (formulaError) return ['formula', `The formula cannot be used. ${formulaError}`]

  const dependent = findBrokenDependent(draft, context)
  if (dependent)
    return [
      draft.active ? 'key' : 'active',
      `This change would break the formula of ${dependent.label}. Change that formula first.`
    ]
  return undefined
}

export function createDefinitionSchema(context: DefinitionContext): z.ZodType<DefinitionDraft> {
  return z
    .object({
      label: createTextSchema('the label'),
      key: createTextSchema('the key', MAX_KEY_LENGTH).regex(
        /^[a-z_]\w*$/i,
        'Write the key with letters, digits and underscores, starting with a letter.'
      ),
      entity: z.enum(FIELD_ENTITIES, 'Choose what the field belongs to.'),
      type: z.enum(FIELD_TYPES, 'Choose a type.'),
      choices: createOptionalTextSchema('the choices', MAX_LONG_TEXT_LENGTH).transform(parseChoices),
      formula: createOptionalTextSchema('the formula', MAX_FORMULA_LENGTH),
      sortIndex: createIntegerSchema('the position', { min: 0, max: 9999 }),
      inspectionTypeIds: createOptionListSchema('inspection types from the list', context.typeOptions),
      required: checkboxSchema,
      isCers: checkboxSchema,
      isOnReport: checkboxSchema,
      active: checkboxSchema
    })
    .transform((values, refinement) => {
      const draft = {
        ...values,
        choices: values.type === 'choice' ? values.choices : null,
        formula: values.type === 'formula' ? values.formula : null,
        required: values.required && values.type !== 'formula'
      }
      const problem = findProblem(draft, context)
      if (problem) refinement.addIssue({ code: 'custom', path: [problem[0]], message: problem[1] })
      return draft
    })
}
