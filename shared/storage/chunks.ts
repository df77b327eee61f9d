/** A run of consecutive records that is stored as one JSON array under `key`. */
export interface Chunk<Item> {
  key: string;
  records: Item[];
}

/** A chunk whose `key` is null has not been written yet. */
export type PlannedChunk<Item> = Chunk<Item> | { key: null; records: Item[] };

function isChunkAtIndex<Item>(chunk: Chunk<Item>, records: Item[], index: number): boolean {
  return chunk.records.every((record, offset) => record === records[index + offset]);
}

/**
 * Splits `records` into chunks of at most `chunkSize`. A saved chunk whose records still appear
 * consecutively is returned as it is, so an edit or a deletion changes only the chunk around it.
 */
export function splitIntoChunks<Item>(
  records: Item[],
  chunkSize: number,
  savedChunks: Chunk<Item>[],
): PlannedChunk<Item>[] {
  const savedChunksByFirstRecord = new Map(savedChunks.map((chunk) => [chunk.records[0], chunk]));
  const chunks: PlannedChunk<Item>[] = [];
  let startIndex = 0;

  function findSavedChunk(index: number): Chunk<Item> | undefined {
    const chunk = savedChunksByFirstRecord.get(records[index]);
    return chunk && isChunkAtIndex(chunk, records, index) ? chunk : undefined;
  }

  function planNewChunk(): PlannedChunk<Item> {
    const maxEndIndex = Math.min(startIndex + chunkSize, records.length);
    let endIndex = startIndex + 1;
    while (endIndex < maxEndIndex && !findSavedChunk(endIndex)) endIndex += 1;
    return { key: null, records: records.slice(startIndex, endIndex) };
  }

  while (startIndex < records.length) {
    const chunk = findSavedChunk(startIndex) ?? planNewChunk();
    chunks.push(chunk);
    startIndex += chunk.records.length;
  }
  return chunks;
}
