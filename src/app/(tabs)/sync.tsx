export { SyncScreen as default } from '@/features/SyncQueue/SyncScreen'
