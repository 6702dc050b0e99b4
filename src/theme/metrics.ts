export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = {
  badge: 8,
  input: 12,
  tile: 14,
  button: 16,
  card: 20,
  sheet: 32,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  tile: 44,
  input: 48,
  button: 52,
  fab: 56,
  /** Wider windows centre their content. */
  maxContentWidth: 720,
  maxSheetWidth: 560,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const shadows = {
  segment: '0 1px 3px rgba(15, 23, 42, 0.16)',
  fab: '0 8px 20px rgba(79, 70, 229, 0.4)',
} as const;
