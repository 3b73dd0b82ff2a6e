import { useCallback, useState } from 'react'

import { showToast } from '@/components/Toast'
import { getDraft } from '@/database/queries/drafts'
import { updateDraft, type DraftUpdate } from '@/domain/useCases/drafts/updateDraft'

import { useLocalQuery } from './useLocalQuery'
import { useUserDependencies } from './useUserDependencies'

type Draft<Value> = {
  draft: Value | null
  isLoading: boolean
  /** `update` must be pure: it is applied once to the state and once to the stored copy. */
  setDraft: (update: DraftUpdate<Value>) => void
  /** Replaces the state with the stored copy as of the last edit or sync. */
  reloadDraft: () => void
}

/** State that is written to the database on every change, so that it survives unmounting and the app being killed. */
export function useDraft<Value>(key: string): Draft<Value> {
  const dependencies = useUserDependencies()
  const { data: storedDraft = null, isPending } = useLocalQuery(['draft', key], database =>
    getDraft<Value>(database, key)
  )
  const [edited, setEdited] = useState<{ draft: Value | null }>()

  function setDraft(update: DraftUpdate<Value>): void {
    setEdited(current => ({ draft: update(current ? current.draft : storedDraft) }))
    updateDraft(dependencies, { key, update }).catch(() =>
      showToast('What you typed couldn’t be stored. Check that this phone has free space.', 'error')
    )
  }

  const reloadDraft = useCallback(() => setEdited(undefined), [])

  return { draft: edited ? edited.draft : storedDraft, isLoading: isPending, setDraft, reloadDraft }
}
