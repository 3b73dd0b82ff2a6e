export { OpenViolationsScreen as default } from '@/features/OpenViolations/OpenViolationsScreen'
