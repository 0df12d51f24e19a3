export const spacing = {
  xxs: 2,
  xs: 4,
  field: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const radii = { control: 14, card: 20, hero: 24, round: 999 };

/** Control sizes are minimums, so that a control grows with the user's text size. */
export const sizes = {
  control: 52,
  touchTarget: 48,
  chip: 28,
  iconTile: 44,
  avatar: 48,
  shortcutTile: 64,
  dateTileWidth: 60,
  dateTileHeight: 78,
  tabBar: 66,
};

export const maxWidths = { form: 480, content: 720, split: 1120 };

export const boxShadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.05)',
  floating: '0 6px 18px rgba(0, 0, 0, 0.1)',
};

/** In milliseconds. */
export const durations = { short: 180, medium: 260 };

export const DOUBLE_TAP_INTERVAL_MS = 400;

export const PRESSED_OPACITY = 0.65;

export const MAX_FONT_SCALE = 2;

/** Caps the text scale in headers, which stay on screen, as the systems' own bars do. */
export const HEADER_MAX_FONT_SCALE = 1.3;

/** Caps the text scale inside shapes that cannot grow, such as avatars and badges. */
export const FIXED_SHAPE_MAX_FONT_SCALE = 1.2;
