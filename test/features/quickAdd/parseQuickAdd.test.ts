import * as fc from 'fast-check';

import { parseQuickAdd } from '@/features/quickAdd/utils/parseQuickAdd';
import { PROPERTY_SEED } from '@/test/support/propertySeed';

test.each([
  [':10 fix bug', 10, 'fix bug'],
  [':25', 25, 'Focus'],
  [':999 marathon', 999, 'marathon'],
  [':007 spy', 7, 'spy'],
  ['  :5   two   words  ', 5, 'two words'],
  [':5\u00A0read', 5, 'read'],
  [':5\nread\r\nmore', 5, 'read more'],
  ['：２５　read', 25, 'read'],
  [':٢٥ read', 25, 'read'],
  ['：５ 第２章', 5, '第２章'],
  [':5 :10 nested', 5, ':10 nested'],
])('parses %j as a %i-minute timer on %j', (input, minutes, title) => {
  expect(parseQuickAdd(input)).toEqual({ type: 'timer', minutes, title });
});

test.each([':1000 x', ':10fix', '10:30 call', ':) hi', ':', ':-5 x', ':2.5 x', '007', '<b>x</b>'])(
  'parses %j as a plain title',
  (input) => {
    expect(parseQuickAdd(input)).toEqual({ type: 'task', title: input });
  },
);

test.each([':0 x', ':000'])('rejects the minutes in %j', (input) => {
  expect(parseQuickAdd(input)).toEqual({ type: 'invalid', message: 'Minutes must be 1–999' });
});

test.each(['', '   ', '\n\t'])('parses %j as empty', (input) => {
  expect(parseQuickAdd(input)).toEqual({ type: 'empty' });
});

test.each(['', ':5 '])('rejects a 201-character title after %j', (prefix) => {
  expect(parseQuickAdd(prefix + 'x'.repeat(201))).toEqual({
    type: 'invalid',
    message: 'Titles can have up to 200 characters',
  });
});

test('does not count the shortcut toward the title length', () => {
  expect(parseQuickAdd(`:5 ${'x'.repeat(200)}`).type).toBe('timer');
});

test('counts an emoji as one character', () => {
  expect(parseQuickAdd('🎨'.repeat(200)).type).toBe('task');
});

describe('for arbitrary text', () => {
  const inputArbitrary = fc
    .tuple(
      fc.stringMatching(/^\s?[:：]?\d{0,4}\s?$/),
      fc.string({ unit: 'binary', maxLength: 220, size: 'max' }),
    )
    .map((parts) => parts.join(''));
  const commands = fc
    .sample(inputArbitrary, { seed: PROPERTY_SEED, numRuns: 3000 })
    .map((input) => ({ input, command: parseQuickAdd(input) }));

  test('every accepted title is one trimmed line of 1–200 characters', () => {
    const titles = commands.flatMap(({ command }) => ('title' in command ? [command.title] : []));

    expect(titles.length).toBeGreaterThan(1000);
    expect(titles.filter((title) => !/^\S(.{0,198}\S)?$/u.test(title))).toEqual([]);
  });

  test('every accepted timer has 1–999 minutes', () => {
    const minutes = commands.flatMap(({ command }) =>
      command.type === 'timer' ? [command.minutes] : [],
    );

    expect(minutes.length).toBeGreaterThan(100);
    expect(minutes.filter((value) => !(value >= 1 && value <= 999))).toEqual([]);
  });

  test('a plain title keeps every character that is not white space', () => {
    const changed = commands.filter(
      ({ input, command }) =>
        command.type === 'task' && command.title.replace(/\s/g, '') !== input.replace(/\s/g, ''),
    );

    expect(changed).toEqual([]);
  });
});
