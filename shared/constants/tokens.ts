export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 28, pill: 999 } as const;

export const ICON_SIZE = { small: 16, medium: 20, large: 24 } as const;

export const MAX_WIDTH = { form: 600, column: 760 } as const;

export const MOTION_MILLISECONDS = { short: 180, long: 280 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_SCALE = 0.96;
export const DISABLED_OPACITY = 0.35;
export const OUTLINE_WIDTH = 2;
