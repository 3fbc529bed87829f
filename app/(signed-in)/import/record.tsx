export { RecordScreen as default } from '@/components/import/record/RecordScreen';
