import { BUILT_IN_UNITS, type BuiltInUnit } from '../builtInUnits';
import { normalizeText } from '../text';

const ALIASES_BY_UNIT: Partial<Record<BuiltInUnit, string[]>> = {
  piece: ['pc', 'pcs', 'each', 'ea', 'nos', 'numbers', 'pieza', 'pza', 'unidad', '个'],
  box: ['boxes', 'caja', '盒'],
  kg: ['kilogram', 'kilograms', 'kilo', '千克', '公斤'],
  g: ['gram', 'grams', 'grammes', '克'],
  litre: ['l', 'ltr', 'liter', 'liters', 'litro', '升'],
  metre: ['m', 'mtr', 'meter', 'meters', 'metro', '米'],
};

const UNITS_BY_ALIAS = new Map(
  BUILT_IN_UNITS.flatMap(unit =>
    [unit, `${unit}s`, ...(ALIASES_BY_UNIT[unit] ?? [])].map(alias => [alias, unit] as const),
  ),
);

/** Returns the built-in unit that `text` spells, or else the text. */
export function resolveUnit(text: string): string {
  // Square appends the precision: `Pound 1.000`.
  const unit = text.replace(/ 1(\.0+)?$/, '');
  return UNITS_BY_ALIAS.get(normalizeText(unit)) ?? unit;
}
