/** Units that are translated and pluralized. Any other unit is shown as it was typed. */
export const BUILT_IN_UNITS = [
  'piece',
  'box',
  'bag',
  'bottle',
  'can',
  'pack',
  'carton',
  'kg',
  'g',
  'litre',
  'metre',
  'jar',
  'bar',
  'loaf',
  'roll',
  'pair',
  'set',
  'dozen',
] as const;

export type BuiltInUnit = (typeof BUILT_IN_UNITS)[number];

export function isBuiltInUnit(unit: string): unit is BuiltInUnit {
  return BUILT_IN_UNITS.some(builtInUnit => builtInUnit === unit);
}
