import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useFormatters } from '../context/FormatContext';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { Button } from './Button';
import { NumberField, type NumberFieldProps } from './NumberField';
import { Sheet, type SheetProps } from './Sheet';
import { TextField } from './TextField';

interface ValueSheetProps<Value>
  extends
    Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>,
    Pick<NumberFieldProps, 'label' | 'hint' | 'suffix' | 'placeholder' | 'isSigned'> {
  initialText: string;
  schema: z.ZodType<Value, string>;
  submitLabel?: string;
  /** The caller closes the sheet, so that it can stay open while a save runs or fails. */
  onSubmit: (value: Value) => void;
  /** A failed save's error, shown under the field. */
  submitError?: unknown;
  isLoading?: boolean;
  /** Drawn under the field. */
  children?: ReactNode;
}

function ValueSheet<Value>({
  Field,
  title,
  subtitle,
  onClose,
  initialText,
  schema,
  submitLabel,
  onSubmit,
  submitError,
  isLoading,
  children,
  ...fieldProps
}: ValueSheetProps<Value> & { Field: typeof NumberField; isProminent?: boolean }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [text, setText] = useState(initialText);
  const [errorCode, setErrorCode] = useState<string>();
  const error = errorCode ?? submitError;

  function submitText() {
    if (isLoading) return;
    const result = schema.safeParse(text);
    setErrorCode(result.error?.issues[0]?.message);
    if (result.success) onSubmit(result.data);
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <Button label={submitLabel ?? t('done')} isLoading={isLoading} onPress={submitText} />
      }
    >
      <Field
        {...fieldProps}
        autoFocus
        value={text}
        error={error ? getErrorMessage(error, formatters) : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
        submitBehavior="submit"
      />
      {children}
    </Sheet>
  );
}

/** Asks for one number. Mount only while open. */
export function NumberSheet<Value>(props: ValueSheetProps<Value>) {
  return <ValueSheet {...props} Field={NumberField} isProminent />;
}

/** Asks for one line of text. Mount only while open. */
export function TextSheet<Value>(props: Omit<ValueSheetProps<Value>, 'isSigned'>) {
  return <ValueSheet {...props} Field={TextField} />;
}
