export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const RADII = { chip: 12, control: 14, card: 20, sportCard: 24, sheet: 28, round: 999 };

export const SIZES = { touchTarget: 44, compactControl: 48, control: 52 };

export const ANIMATION_DURATION_MS = 200;
