import { Dimensions } from 'react-native';

/** A browser has no system font scale, so the screenshot tool stores one and resizes the window. */
export function addPreviewFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(localStorage.getItem('preview.fontScale') ?? 1);
  });
}
