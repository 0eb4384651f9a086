// One import per weight: the package's index would bundle all ten font files.
import { Lato_400Regular } from '@expo-google-fonts/lato/400Regular';
import { Lato_700Bold } from '@expo-google-fonts/lato/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { fonts } from './typography';

export const fontAssets = {
  [fonts.regular]: Lato_400Regular,
  [fonts.bold]: Lato_700Bold,
  ...MaterialCommunityIcons.font,
};
