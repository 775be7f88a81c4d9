import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { create } from 'twrnc';
import { COLORS, FONTS, TONES, TYPE_SIZES } from './tokens.js';

// No fontWeight: on iOS it would override the weight in the family's name.
const face = fontFamily => ({ fontFamily });

function createLook(scheme) {
  const colors = COLORS[scheme];
  const dark = scheme === 'dark';
  return {
    dark,
    colors,
    tones: TONES[scheme],
    tw: create({ theme: { colors } }),
    navigationTheme: {
      ...(dark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.link,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.line,
        notification: colors.danger,
      },
      fonts: {
        regular: face(FONTS.regular),
        medium: face(FONTS.medium),
        bold: face(FONTS.semibold),
        heavy: face(FONTS.bold),
      },
    },
    stackOptions: {
      headerTitleAlign: 'center',
      headerBackButtonDisplayMode: 'minimal',
      headerShadowVisible: false,
      headerTintColor: colors.ink,
      headerTitleStyle: { ...face(FONTS.semibold), fontSize: TYPE_SIZES.lg[0] },
    },
  };
}

export const LOOKS = { light: createLook('light'), dark: createLook('dark') };
