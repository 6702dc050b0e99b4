export const MONTHS_PER_QUARTER = 3;

/** `2025-04` is in `2025-Q2`. */
export function getQuarterOfMonth(month: string): string {
  return `${getYearOfMonth(month)}-Q${Math.ceil(Number(month.slice(5)) / MONTHS_PER_QUARTER)}`;
}

export function getYearOfMonth(month: string): string {
  return month.slice(0, 4);
}
