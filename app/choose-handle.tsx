export { ChooseHandleScreen as default } from '@/components/auth/ChooseHandleScreen';
