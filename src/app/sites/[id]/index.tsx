export { SiteDetailScreen as default } from '@/features/SiteDetail/SiteDetailScreen'
