export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export type Spacing = keyof typeof spacing;

export const radii = { block: 8, tile: 12, control: 14, card: 20, sheet: 28, pill: 999 };

export const sizes = { header: 56, row: 62, control: 50, touchTarget: 44, maxContentWidth: 720 };

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 36 };

export const shadows = {
  card: '0 2px 10px rgba(16, 26, 51, 0.05)',
  raised: '0 10px 28px rgba(16, 26, 51, 0.18)',
};

export const durationsMs = { fast: 160, normal: 260 };

export const opacities = { pressed: 0.7, disabled: 0.45 };
