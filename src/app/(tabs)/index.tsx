export { InspectionListScreen as default } from '@/features/InspectionList/InspectionListScreen'
