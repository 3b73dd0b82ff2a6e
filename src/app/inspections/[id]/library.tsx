export { ViolationLibraryScreen as default } from '@/features/ViolationLibrary/ViolationLibraryScreen'
