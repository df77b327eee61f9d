/** Counts Unicode code points, so that an emoji outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and replaces each run of white space, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The code point of zero in the full-width, Arabic, Persian and Devanagari digit ranges. */
const ZERO_CODE_POINTS = [0xff10, 0x0660, 0x06f0, 0x0966];

/** Replaces the digits that non-Latin keyboards type with 0–9. The length does not change. */
export function normalizeDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Returns "1 task" or "3 tasks" for a `noun` with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
