import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useFormatters } from '../context/FormatContext';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { BarcodeField, type BarcodeFieldProps } from './BarcodeField';
import { DateField, type DateFieldProps } from './DateField';
import { NumberField, type NumberFieldProps } from './NumberField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';
import { UnitField, type UnitFieldProps } from './UnitField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundProps<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

/** A field's error message is an error code, or text that `setError` gave the type `translated`. */
function useBoundField<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const formatters = useFormatters();
  const { field, fieldState } = useController(binding);
  const { ref, value, onChange, onBlur } = field;
  const { type, message } = fieldState.error ?? {};
  const error = message && type !== 'translated' ? getErrorMessage(message, formatters) : message;
  return {
    ref,
    pickerProps: { value, onChange, error },
    inputProps: { ref, value, onChangeText: onChange, onBlur, error },
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const { inputProps } = useBoundField({ control, name });
  return <TextField {...props} {...inputProps} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<NumberFieldProps, Values, Output>) {
  const { inputProps } = useBoundField({ control, name });
  return <NumberField {...props} {...inputProps} />;
}

export function FormBarcodeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<BarcodeFieldProps, Values, Output>) {
  const { inputProps } = useBoundField({ control, name });
  return <BarcodeField {...props} {...inputProps} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<string>, Values, Output>) {
  const { pickerProps } = useBoundField({ control, name });
  return <SelectField {...props} {...pickerProps} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>) {
  const { pickerProps } = useBoundField({ control, name });
  return <DateField {...props} {...pickerProps} />;
}

export function FormUnitField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<UnitFieldProps, Values, Output>) {
  const { ref, pickerProps } = useBoundField({ control, name });
  return <UnitField {...props} {...pickerProps} ref={ref} />;
}
