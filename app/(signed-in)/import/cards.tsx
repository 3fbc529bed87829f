export { CardFileImportScreen as default } from '@/components/import/card-file/CardFileImportScreen';
