export { VideoImportScreen as default } from '@/components/import/VideoImportScreen';
