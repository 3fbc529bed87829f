export { FriendsScreen as default } from '@/components/people/FriendsScreen';
