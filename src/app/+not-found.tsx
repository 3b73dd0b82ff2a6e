export { NotFoundScreen as default } from '@/features/Recovery/NotFoundScreen'
