export { NoteImportScreen as default } from '@/components/import/NoteImportScreen';
