export type ErrorValues = Readonly<Record<string, string | number>>;

/**
 * An expected refusal. `code` is a key of the `errors` translations, which interpolate `values`.
 * A value named `amount` is Money, and one named `quantity` is a Quantity.
 */
export class DomainError extends Error {
  constructor(
    readonly code: string,
    readonly values: ErrorValues = {},
  ) {
    super(`${code} ${JSON.stringify(values)}`);
    this.name = 'DomainError';
  }
}
