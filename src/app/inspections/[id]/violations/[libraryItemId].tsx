export { ViolationEditScreen as default } from '@/features/ViolationEdit/ViolationEditScreen'
