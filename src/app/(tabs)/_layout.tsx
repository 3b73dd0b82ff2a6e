export { TabsLayout as default } from '@/features/Navigation/TabsLayout'
