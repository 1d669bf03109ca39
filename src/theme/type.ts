import { Platform } from 'react-native';

export const FONT = { regular: 'Lexend_400Regular', strong: 'Lexend_600SemiBold' } as const;

export const FONT_FILES = {
  [FONT.regular]: require('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
  [FONT.strong]: require('@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf'),
};

export const MAX_TEXT_SCALE = 2;

// Phones scale text by themselves; a browser's text size setting reaches only rem.
const scalable = (points: number) =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;

const preset = (fontFamily: string, size: number, lineHeight: number) => ({
  fontFamily,
  fontSize: scalable(size),
  lineHeight: scalable(lineHeight),
});

export const TEXT_PRESETS = {
  caption: preset(FONT.regular, 12, 16),
  tag: preset(FONT.strong, 12, 16),
  small: preset(FONT.regular, 14, 20),
  label: preset(FONT.strong, 14, 20),
  body: preset(FONT.regular, 16, 24),
  strong: preset(FONT.strong, 16, 24),
  // At twice this size, "Multiplication" still fits beside Back on the narrowest phone.
  pageTitle: preset(FONT.strong, 18, 24),
  heading: preset(FONT.strong, 20, 26),
  title: preset(FONT.strong, 24, 30),
  figure: preset(FONT.strong, 32, 40),
  hero: preset(FONT.strong, 48, 56),
};
