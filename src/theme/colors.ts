const light = {
  page: '#f0f7ff',
  dialog: '#ffffff',
  card: '#ffffff',
  hairline: '#cfe0f7',
  pressed: '#dbeafe',
  keyHeld: 'rgba(79, 70, 229, 0.35)',
  text: '#1e293b',
  quietText: '#475569',
  accent: '#4338ca',
  fill: '#4f46e5',
  fillPressed: '#3730a3',
  onFill: '#ffffff',
  mark: '#7c7ff3',
  right: '#166534',
  wrong: '#b91c1c',
  wrongWash: '#fecaca',
  flame: '#ea580c',
  flameCore: '#fde047',
  scrim: 'rgba(15, 23, 42, 0.6)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#1a1a2e',
  dialog: '#16213e',
  card: '#0f3460',
  hairline: '#1a4a7a',
  pressed: '#1a4a7a',
  keyHeld: 'rgba(124, 135, 245, 0.5)',
  text: '#ffffff',
  quietText: '#b4c0d3',
  accent: '#b4c0fd',
  fill: '#4f46e5',
  fillPressed: '#3730a3',
  onFill: '#ffffff',
  mark: '#7c87f5',
  right: '#84cc16',
  wrong: '#f87171',
  wrongWash: '#5c1424',
  flame: '#fb923c',
  flameCore: '#fef08a',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES = { light, dark };
