import { useRouter } from 'expo-router'
import { useCallback } from 'react'

/** Returns a function that goes back, or to the Inspections tab when a link opened the screen on an empty stack. */
export function useGoBack(): () => void {
  const router = useRouter()
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router])
}
