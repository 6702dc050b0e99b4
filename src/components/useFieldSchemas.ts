import { useMemo } from 'react';
import { useFormatters } from '../context/FormatContext';
import { createFieldSchemas, type FieldSchemas } from '../domain/fieldSchemas';

/** The shared field schemas, reading numbers in the device's locale. */
export function useFieldSchemas(): FieldSchemas {
  const { decimalSeparator } = useFormatters();
  return useMemo(() => createFieldSchemas(decimalSeparator), [decimalSeparator]);
}
