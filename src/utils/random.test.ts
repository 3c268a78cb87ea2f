import { createRandom } from './random';

const rolls = (seed, count) => {
  const random = createRandom(seed);
  return Array.from({ length: count }, () => random.integer(1, 6));
};

test('a seed repeats its run, and a near seed does not', () => {
  expect(rolls('ab', 20)).toEqual(rolls('ab', 20));
  for (const near of ['ba', 'ab ', 'ac', '']) expect(rolls(near, 20)).not.toEqual(rolls('ab', 20));
});

test.each([
  ['one run', rolls('die', 6000)],
  ['the first rolls of consecutive seeds', Array.from({ length: 6000 }, (_, seed) => rolls(`${seed}`, 1)[0])],
])('both ends are included and the spread is even over %s', (_, faces) => {
  expect(new Set(faces)).toEqual(new Set([1, 2, 3, 4, 5, 6]));
  for (const face of new Set(faces)) {
    expect(Math.abs(faces.filter((each) => each === face).length - 1000)).toBeLessThan(100);
  }
});

test('there is no picking from nothing', () => {
  expect(() => createRandom('a').pick([])).toThrow('nothing to choose');
});
