export { RootLayout as default } from '@/features/Navigation/RootLayout'
export { RecoveryScreen as ErrorBoundary } from '@/features/Recovery/RecoveryScreen'
