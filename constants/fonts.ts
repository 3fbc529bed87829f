import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { MaterialSymbols_500Medium_Filled } from '@expo-google-fonts/material-symbols/500Medium_Filled';

import { fontFamilies } from './theme';

/** The glyphs that expo-symbols draws on platforms without SF Symbols. */
export const materialSymbolFont = {
  name: 'MaterialSymbols_500Medium_Filled',
  font: MaterialSymbols_500Medium_Filled,
};

/** The argument of expo-font's `useFonts`. */
export const fontAssets = {
  [fontFamilies.display]: BricolageGrotesque_700Bold,
  [fontFamilies.body]: Inter_500Medium,
  [fontFamilies.bodyBold]: Inter_700Bold,
  [materialSymbolFont.name]: materialSymbolFont.font,
};
