export const DIGIT_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'] as const;
export type KeypadKey = (typeof DIGIT_KEYS)[number] | 'half' | 'backspace';

export interface KeypadValue {
  digits: string;
  hasHalf: boolean;
  /** The app filled this value in, so the next digit replaces it. */
  isPrefilled: boolean;
}

const EMPTY_KEYPAD_VALUE: KeypadValue = { digits: '', hasHalf: false, isPrefilled: false };

export function createKeypadValue(value: number | null): KeypadValue {
  return value === null
    ? EMPTY_KEYPAD_VALUE
    : { digits: String(Math.floor(value)), hasHalf: !Number.isInteger(value), isPrefilled: true };
}

/** `null` while nothing is typed. */
export function parseKeypadValue({ digits, hasHalf }: KeypadValue): number | null {
  return digits === '' && !hasHalf ? null : Number(digits) + (hasHalf ? 0.5 : 0);
}

/** A digit beyond `maxDigitCount` starts a new number, so a typo is corrected by typing again. */
export function applyKeypadKey(
  value: KeypadValue,
  key: KeypadKey,
  maxDigitCount: number,
): KeypadValue {
  const { digits, hasHalf, isPrefilled } = value;
  if (key === 'half') {
    return { ...value, hasHalf: !hasHalf };
  }
  if (key === 'backspace') {
    return { ...EMPTY_KEYPAD_VALUE, digits: hasHalf ? digits : digits.slice(0, -1) };
  }
  if (isPrefilled || digits.length >= maxDigitCount) {
    return { ...EMPTY_KEYPAD_VALUE, digits: key };
  }
  return { ...value, digits: digits === '0' ? key : digits + key };
}
