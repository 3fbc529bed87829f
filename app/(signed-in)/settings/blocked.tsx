export { BlockedPeopleScreen as default } from '@/components/settings/BlockedPeopleScreen';
