export { SignedInLayout as default } from '@/components/navigation/SignedInLayout';

// A screen opened by a link has the tabs beneath it to go back to.
export const unstable_settings = { anchor: '(tabs)' };
