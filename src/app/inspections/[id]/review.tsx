export { ReviewScreen as default } from '@/features/ReviewAndSign/ReviewScreen'
