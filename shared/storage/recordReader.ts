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

type RecordSchema = v.ObjectSchema<v.ObjectEntries, undefined>;

function isObject(input: unknown): input is Record<string, unknown> {
  return typeof input === 'object' && input !== null;
}

/** Accepts a record that matches any of `schemas`. */
export function createRecordParser<Schemas extends RecordSchema[]>(
  ...schemas: Schemas
): RecordParser<v.InferOutput<Schemas[number]>> {
  const fieldLists = schemas.map(({ entries }) =>
    Object.entries(entries).map(([name, schema]) => ({ name, schema })),
  );

  // An object schema copies its input, which costs more than all the checks of its fields.
  function isRecord(input: unknown): input is v.InferOutput<Schemas[number]> {
    if (!isObject(input)) return false;
    return fieldLists.some((fields) =>
      fields.every(({ name, schema }) => v.is(schema, input[name])),
    );
  }
  return (input) => (isRecord(input) ? input : undefined);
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
    records: new Array<Item>().concat(...parts.map((part) => part.records)),
    validChunks: chunks.filter((chunk) => chunk.isValid),
    hasInvalidData: parts.some((part) => !part.isValid),
  };
}
