export { PhotoViewerScreen as default } from '@/features/PhotoViewer/PhotoViewerScreen'
