export { PhotoImportScreen as default } from '@/components/import/photo/PhotoImportScreen';
