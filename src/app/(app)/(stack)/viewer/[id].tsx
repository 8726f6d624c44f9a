export { FileViewerScreen as default } from '@/components/files/FileViewerScreen';
