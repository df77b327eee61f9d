import * as fc from 'fast-check';

import { createIncrementalSort } from '@/shared/utils/incrementalSort';
import { PROPERTY_SEED } from '@/test/support/propertySeed';

const compareNumbers = (a: number, b: number) => a - b;

test('agrees with a full sort after any sequence of inputs', () => {
  const inputsArbitrary = fc.array(fc.uniqueArray(fc.nat(30), { maxLength: 14 }));
  const property = fc.property(inputsArbitrary, (inputs) => {
    const results = inputs.map(createIncrementalSort(compareNumbers));

    expect(results).toEqual(inputs.map((items) => [...items].sort(compareNumbers)));
  });

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
});

test('returns the same array when no item changed', () => {
  const sortNumbers = createIncrementalSort(compareNumbers);

  expect(sortNumbers([3, 1, 2])).toBe(sortNumbers([3, 1, 2]));
});
