import { attempt } from 'es-toolkit';
import * as v from 'valibot';

import type { KeyValueStorage } from '@/shared/services/services';

import type { Chunk } from './chunks';

/** Returns the validated record, or undefined if `input` is not one. */
export type RecordParser<Item> = (input: unknown) => Item | undefined;

export interface ReadResult<Item> {
  /** Every valid record, in stored order. */
  records: Item[];
  /** The chunks that hold only valid records. */
  validChunks: Chunk<Item>[];
  hasInvalidData: boolean;
}

/** Returns null if `json` is missing or malformed. */
export function parseJson(json: string | null): unknown {
  const [, value] = attempt((): unknown => JSON.parse(json ?? 'null'));
  return value;
}

export function createRecordParser<Item>(schema: v.GenericSchema<Item>): RecordParser<Item> {
  return (input) => (v.is(schema, input) ? input : undefined);
}

function parseRecords<Item>(
  input: unknown,
  parseRecord: RecordParser<Item>,
): { records: Item[]; isValid: boolean } {
  if (!Array.isArray(input)) return { records: [], isValid: false };
  const records = input.map(parseRecord).filter((record) => record !== undefined);
  return { records, isValid: records.length === input.length };
}

/**
 * Reads the chunks under `chunkKeys` and appends `inlineRecords`. Invalid records and chunks are
 * skipped. Rejects only if `storage` does.
 */
export async function readRecords<Item>(
  storage: KeyValueStorage,
  chunkKeys: string[],
  inlineRecords: unknown,
  parseRecord: RecordParser<Item>,
): Promise<ReadResult<Item>> {
  const chunks = await Promise.all(
    chunkKeys.map(async (key) => ({
      key,
      ...parseRecords(parseJson(await storage.getItem(key)), parseRecord),
    })),
  );
  const parts = [...chunks, parseRecords(inlineRecords, parseRecord)];
  return {
    records: parts.flatMap((part) => part.records),
    validChunks: chunks.filter((chunk) => chunk.isValid),
    hasInvalidData: parts.some((part) => !part.isValid),
  };
}
