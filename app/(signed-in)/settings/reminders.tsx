export { RemindersScreen as default } from '@/components/feed/reminders/RemindersScreen';
