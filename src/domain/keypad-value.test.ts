import {
  applyKeypadKey,
  createKeypadValue,
  type KeypadKey,
  parseKeypadValue,
} from './keypad-value';

const MAX_DIGIT_COUNT = 2;

function pressKeys(initialValue: number | null, keys: KeypadKey[]) {
  const finalValue = keys.reduce(
    (value, key) => applyKeypadKey(value, key, MAX_DIGIT_COUNT),
    createKeypadValue(initialValue),
  );
  return parseKeypadValue(finalValue);
}

test.each([
  [[], null],
  [['0'], 0],
  [['4', '1'], 41],
  [['0', '4', '1'], 41],
  [['half'], 0.5],
  [['4', '0', 'half'], 40.5],
  [['4', '0', 'half', 'half'], 40],
  [['4', '0', 'half', 'backspace'], 40],
  [['4', '1', 'backspace'], 4],
  [['4', 'backspace', 'backspace'], null],
  [['4', '1', '5', '2'], 52],
  [['4', '1', 'half', '5'], 5],
])('the keys %j on an empty keypad give %s', (keys, expectedValue) => {
  expect(pressKeys(null, keys)).toBe(expectedValue);
});

test.each([
  [[], 40.5, 40.5],
  [['3'], 6, 3],
  [['3', '8'], 6.5, 38],
  [['half'], 41, 41.5],
  [['backspace', '5'], 41, 45],
])('the keys %j on a prefilled %d give %d', (keys, initialValue, expectedValue) => {
  expect(pressKeys(initialValue, keys)).toBe(expectedValue);
});
