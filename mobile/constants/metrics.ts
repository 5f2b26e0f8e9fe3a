export const space = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, xxl: 28, pill: 999 } as const;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tiny: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** The width of the app's column in a wide browser. */
export const COLUMN_WIDTH = 480;

export const MAX_TEXT_SCALE = 2;

/** For headers, footers and whatever else stays put while the content scrolls. */
export const MAX_PINNED_TEXT_SCALE = 1.4;

/** For what belongs to earlier filters, while a search is slow. */
export const OUTDATED_OPACITY = 0.3;
