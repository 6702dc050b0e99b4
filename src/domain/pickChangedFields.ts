/** Returns the fields of `values` that differ from `original`. */
export function pickChangedFields<Values extends object>(
  values: Values,
  original: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name of Object.keys(values) as (keyof Values)[]) {
    if (values[name] !== original[name]) changedFields[name] = values[name];
  }
  return changedFields;
}
