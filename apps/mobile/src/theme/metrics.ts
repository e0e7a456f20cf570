/** Spacing, radii and layout limits, in points. */

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { chip: 6, control: 10, card: 12, sheet: 20, round: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const FORM_MAX_WIDTH = 640;
export const PAGE_MAX_WIDTH = 1040;
