export { PALETTES, type Palette } from './colors';
export { RADIUS, SIZE, SPACE } from './metrics';
export { PaletteContext, themedStyles, usePalette } from './palette';
export { FONT, FONT_FILES, MAX_TEXT_SCALE, TEXT_PRESETS } from './type';
