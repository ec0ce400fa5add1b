export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADII = { field: 14, card: 20, pill: 999 };

export const SCREEN_MARGIN = SPACING.xl;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;

export const FLOATING_SHADOW = '0 6px 16px rgba(16, 20, 29, 0.28)';
