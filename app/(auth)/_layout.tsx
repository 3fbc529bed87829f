export { SignedOutLayout as default } from '@/components/navigation/SignedOutLayout';

export const unstable_settings = { anchor: 'sign-in' };
