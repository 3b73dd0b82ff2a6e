export { SiteSearchScreen as default } from '@/features/UnscheduledVisit/SiteSearchScreen'
