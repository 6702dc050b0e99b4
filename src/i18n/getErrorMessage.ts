import { DomainError, type ErrorValues } from '../domain/errors';
import type { Formatters } from './formatters';
import { i18n } from './index';

/** `required` maps to `errors:required`, and `goods.inUse` to `goods:errors.inUse`. */
function getTranslationKey(code: string): string {
  return code.includes('.') ? code.replace('.', ':errors.') : `errors:${code}`;
}

function formatValues(values: ErrorValues, formatters: Formatters): ErrorValues {
  const { amount, quantity, limit } = values;
  return {
    ...values,
    ...(typeof amount === 'number' && { amount: formatters.formatMoney(amount) }),
    ...(typeof quantity === 'number' && { quantity: formatters.formatQuantity(quantity) }),
    ...(typeof limit === 'number' && { limit: formatters.formatCount(limit) }),
  };
}

/** Translates a DomainError or a bare error code. Anything else gets the generic message. */
export function getErrorMessage(error: unknown, formatters: Formatters): string {
  const defaultValue = i18n.t('errors:unexpected');
  const domainError = typeof error === 'string' ? new DomainError(error) : error;
  if (!(domainError instanceof DomainError)) return defaultValue;
  const replace = formatValues(domainError.values, formatters);
  const count = typeof replace.count === 'number' ? replace.count : undefined;
  return i18n.t(getTranslationKey(domainError.code), { defaultValue, replace, count });
}
