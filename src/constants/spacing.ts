export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, screen: 16, card: 14 };

export const radii = { card: 16, field: 16, button: 15, chip: 12, sheet: 24, pill: 999 };

export const sizes = { control: 52, touchTarget: 44 };

export const shadows = {
  card: '0 1px 2px rgba(16, 24, 40, 0.05)',
  raised: '0 1px 3px rgba(16, 24, 40, 0.14)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.28)',
  brand: '0 3px 8px rgba(218, 28, 18, 0.24)',
};
