import * as v from 'valibot';

// Launch validates every stored record, so each field is one predicate instead of a pipeline.

const ISO_TIMESTAMP_LENGTH = '2027-01-08T14:32:07.000Z'.length;

/** The output of `Date.prototype.toISOString`. Such strings compare in chronological order. */
export const timestampSchema = v.custom<string>(
  (input) =>
    typeof input === 'string' &&
    input.length === ISO_TIMESTAMP_LENGTH &&
    !Number.isNaN(Date.parse(input)),
);

export const nonNegativeIntegerSchema = v.custom<number>(
  (input) => typeof input === 'number' && input % 1 === 0 && input >= 0,
);

export interface IntegerRange {
  min: number;
  max: number;
}

export function isIntegerInRange(input: unknown, range: IntegerRange): input is number {
  return typeof input === 'number' && input % 1 === 0 && input >= range.min && input <= range.max;
}

export function createIntegerSchema(range: IntegerRange): v.GenericSchema<number> {
  return v.custom<number>((input) => isIntegerInRange(input, range));
}
