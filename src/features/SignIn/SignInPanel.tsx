import { useMutation } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import LogIn from 'lucide-react-native/icons/log-in'
import { type ReactElement, useEffect, useState } from 'react'

import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { getErrorCodeMessage, getErrorMessage } from '@/domain/entities/errorMessages'
import { useSession } from '@/hooks/useSession'
import { useServices } from '@/services'

export function SignInPanel(): ReactElement {
  const { signIn } = useSession()
  const isOnline = useIsOnline()
  const { error, isPending, mutate } = useMutation({ mutationFn: signIn })
  return (
    <>
      {isOnline ? null : (
        <Banner variant="card" tone="warning" icon={CloudOff} title={getErrorCodeMessage('first_sign_in_offline')} />
      )}
      {isOnline && error ? (
        <Banner variant="card" tone="danger" icon={CircleAlert} title={getErrorMessage(error)} />
      ) : null}
      <Button
        label="Sign in with your agency"
        icon={LogIn}
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={mutate}
      />
      <Text variant="secondary" color="textSecondary" isCentered>
        Your agency’s sign-in page opens in the browser.
      </Text>
    </>
  )
}

/** The sync status, which other screens read this from, exists only once a user has signed in. */
function useIsOnline(): boolean {
  const { network } = useServices()
  const [isOnline, setIsOnline] = useState(true)

  useEffect(() => {
    void network.isOnline().then(setIsOnline)
    return network.subscribe(setIsOnline)
  }, [network])

  return isOnline
}
