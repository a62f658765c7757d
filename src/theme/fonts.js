import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  display: 'PlayfairDisplay_600SemiBold',
};

export const fontAssets = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.strong]: Inter_600SemiBold,
  [fontFamilies.display]: PlayfairDisplay_600SemiBold,
  ...MaterialCommunityIcons.font,
};
