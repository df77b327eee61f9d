import type { Task } from '@/shared/model/task';
import { memoizeByIdentity } from '@/shared/utils/memoizeByIdentity';

export const SEARCH_BATCH_SIZE = 2000;

/** Letters that Unicode does not decompose, and the punctuation that keyboards substitute. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const NON_ASCII_PATTERN = /[^\t-~]/;
const COMBINING_MARK_OR_REPLACEABLE_PATTERN = new RegExp(
  `[\\u0300-\\u036f${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes the differences of case and accents. */
function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      COMBINING_MARK_OR_REPLACEABLE_PATTERN,
      (character) => CHARACTER_REPLACEMENTS[character] ?? '',
    );
}

const getSearchText = memoizeByIdentity((task: Task) =>
  normalizeSearchText(`${task.title}\n${task.note}`),
);

const getSearchTexts = memoizeByIdentity((tasks: Task[]) => tasks.map(getSearchText));

/** Normalizes one batch of `tasks` ahead of time, so that a keystroke does not have to. */
export function prepareSearchBatch(tasks: Task[], startIndex: number): void {
  tasks.slice(startIndex, startIndex + SEARCH_BATCH_SIZE).forEach(getSearchText);
}

/** Returns the tasks whose title or note contains every word of `query`, in any order. */
export function searchTasks(tasks: Task[], query: string): Task[] {
  const words = normalizeSearchText(query).match(/\S+/g);
  if (words === null) return tasks;
  const searchTexts = getSearchTexts(tasks);
  return tasks.filter((_task, index) => words.every((word) => searchTexts[index]?.includes(word)));
}
