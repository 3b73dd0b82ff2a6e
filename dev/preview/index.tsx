import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'

import { AppRoot } from '@/AppRoot'

import { createPreviewServices } from './services/createPreviewServices'

void createPreviewServices().then(services => registerRootComponent(() => <AppRoot services={services} />))
