import { draftToInput, EMPTY_DRAFT, NOT_TYPING, pressKey, readHardwareKey } from '.';

function inputFrom(names, notation = 'lnLog') {
  let typing = NOT_TYPING;
  const keys = [...names].flatMap((name) => (typing = readHardwareKey(typing, name, notation)).keys);
  return draftToInput(keys.reduce(pressKey, EMPTY_DRAFT));
}

test.each([
  ['2pi * sqrt3 - eln(5/3)', '2π×√(3)−eln(5/3)'],
  ['sqrt(2)/3', '√(2)/3'],
  ['e^{-2}/4', 'e^(−2)/4'],
  ['e²－１', 'e^(2)−1'],
  ['2ln12-1', '2ln(12)−1'],
  ['ln2ln3/2', '(ln(2)ln(3))/2'],
  ['ln(2+e)', 'ln(2+e)'],
  ['0,5', '0.5'],
  ['sqpi+s2', 'π+2'],
])('typing %s gives %s', (text, input) => expect(inputFrom(text)).toBe(input));

test('log follows the notation, and ln does not', () => {
  expect(inputFrom('log2+ln3')).toBe('log₁₀(2)+ln(3)');
  expect(inputFrom('log2+ln3', 'logLog10')).toBe('ln(2)+ln(3)');
});

test('named keys edit, and others change nothing', () => {
  expect(inputFrom(['1', 'Delete', '2', '3', 'ArrowLeft', 'Backspace', 'F5', 'P', 'Shift', 'I'])).toBe('π3');
});
