const MEASURED_UNITS = ['kg', 'g', 'litre', 'metre'];

/** True for a built-in unit of loose goods, which are weighed or measured rather than counted. */
export function isMeasuredUnit(unit: string): boolean {
  return MEASURED_UNITS.includes(unit);
}
