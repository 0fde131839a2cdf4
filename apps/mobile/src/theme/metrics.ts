export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  border: 1,
  iconSmall: 14,
  iconMedium: 18,
  icon: 20,
  iconBadge: 32,
  touchTarget: 44,
  field: 48,
  progressRing: 48,
  button: 52,
  floatingButton: 56,
} as const;

export const opacities = { disabled: 0.45, pressed: 0.75 } as const;

export const motion = {
  fastMs: 150,
  normalMs: 200,
  slowMs: 400,
  pressScale: 0.97,
  spring: { damping: 20, stiffness: 320, mass: 0.7 },
} as const;
