export { PdfImportScreen as default } from '@/components/import/pdf/PdfImportScreen';
