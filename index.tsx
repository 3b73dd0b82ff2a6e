import { registerRootComponent } from 'expo'

import { AppRoot } from '@/AppRoot'
import { createNativeServices } from '@/infrastructure/di/createNativeServices'

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL)

registerRootComponent(() => <AppRoot services={services} />)
