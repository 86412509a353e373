// Each weight comes from its own subpath: a package's root would bundle all eighteen.
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fonts } from './type';

export const fontFiles = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.heavy]: Inter_800ExtraBold,
  [fonts.number]: BarlowCondensed_700Bold,
  ...Ionicons.font,
};
