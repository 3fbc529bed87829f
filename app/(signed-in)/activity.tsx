export { ActivityScreen as default } from '@/components/people/ActivityScreen';
