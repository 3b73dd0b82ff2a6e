export { PastInspectionScreen as default } from '@/features/SiteDetail/PastInspectionScreen'
