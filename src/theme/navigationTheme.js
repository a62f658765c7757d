import { DarkTheme } from '@react-navigation/native';
import { colors } from './colors';

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.gold,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.warning,
  },
};
