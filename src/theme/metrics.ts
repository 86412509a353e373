export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 10, control: 12, card: 14, hero: 18, sheet: 22, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/** Tablets and wide browsers get a column of this width. */
export const COLUMN_WIDTH = 560;
