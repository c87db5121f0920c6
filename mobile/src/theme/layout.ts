export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { sm: 6, md: 10, lg: 14, xl: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;

/** Centers a block on wide screens and lets it fill narrow ones. */
export const centeredColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
