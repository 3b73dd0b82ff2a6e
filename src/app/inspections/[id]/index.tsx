export { InspectionDetailScreen as default } from '@/features/InspectionDetail/InspectionDetailScreen'
