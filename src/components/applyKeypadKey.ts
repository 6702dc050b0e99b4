const MAX_INTEGER_DIGITS = 10;

interface KeypadFormat {
  decimalSeparator: string;
  fractionDigits: number;
}

/** Returns `text` after `key`: a digit, the separator or `backspace`. Excess keys are ignored. */
export function applyKeypadKey(text: string, key: string, format: KeypadFormat): string {
  if (key === 'backspace') return text.slice(0, -1);
  const [integerPart = '', fractionPart] = text.split(format.decimalSeparator);
  if (key === format.decimalSeparator) {
    return fractionPart === undefined ? `${integerPart || '0'}${key}` : text;
  }
  if (fractionPart !== undefined)
    return fractionPart.length < format.fractionDigits ? text + key : text;
  if (integerPart === '0') return key;
  return integerPart.length < MAX_INTEGER_DIGITS ? text + key : text;
}
