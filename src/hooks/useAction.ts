import { useRef } from 'react'

import { showToast } from '@/components/Toast'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import { useServices } from '@/services'

import { useLocalMutation } from './useLocalMutation'

type Action<Input, Result> = {
  /** Ignored while a previous run is pending, so a double tap runs once. */
  run: (input: Input, onSuccess?: (result: Result) => void) => void
  isPending: boolean
  /** The failure of the last run, for a sheet, which covers the toast. */
  errorMessage: string | null
}

/** Binds a use case to a button. A failure shows as a toast, with error haptics. */
export function useAction<Input = void, Result = void>(
  ...mutationArguments: Parameters<typeof useLocalMutation<Input, Result>>
): Action<Input, Result> {
  const { haptics } = useServices()
  const mutation = useLocalMutation(...mutationArguments)
  const isRunningRef = useRef(false)

  function run(input: Input, onSuccess?: (result: Result) => void): void {
    if (isRunningRef.current) return
    isRunningRef.current = true
    mutation
      .mutateAsync(input)
      .then(onSuccess, (error: unknown) => {
        haptics.play('error')
        showToast(getErrorMessage(error), 'error')
      })
      .finally(() => {
        isRunningRef.current = false
      })
  }

  return { run, isPending: mutation.isPending, errorMessage: mutation.error && getErrorMessage(mutation.error) }
}
