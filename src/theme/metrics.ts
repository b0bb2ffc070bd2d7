export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const RADIUS = {card: 25, tile: 16, pill: 999} as const;
export const SCREEN_MARGIN = 10;
export const MIN_TOUCH_SIZE = 48;
/** Width of the centered column on a tablet. */
export const MAX_COLUMN_WIDTH = 600;

export const SHADOWS = {
  card: '0 3px 10px rgba(20, 35, 70, 0.07)',
  raised: '0 5px 14px rgba(10, 20, 45, 0.2)',
} as const;
