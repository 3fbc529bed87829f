import { router } from 'expo-router';

/** Closes the screens above the tabs and selects the tab at `path`. */
export function openTab(path: '/' | '/library'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
