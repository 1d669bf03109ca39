export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { control: 12, card: 16, dialog: 24, pill: 999 } as const;

export const SIZE = { touch: 48, button: 56, column: 480 } as const;
