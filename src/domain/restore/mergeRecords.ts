export interface MergedRecords<Item> {
  /** The local records in their order, each in its later version, followed by `added`. */
  all: Item[];
  added: Item[];
  updated: Item[];
}

/** Merges by ID. The later `updatedAt` wins; on a tie the local record stays. */
export function mergeRecords<Item extends { id: string; updatedAt: string }>(
  localRecords: readonly Item[],
  backupRecords: readonly Item[],
): MergedRecords<Item> {
  const recordsById = new Map(localRecords.map((record) => [record.id, record]));
  const added: Item[] = [];
  const updated: Item[] = [];
  for (const record of backupRecords) {
    const localRecord = recordsById.get(record.id);
    if (localRecord && localRecord.updatedAt >= record.updatedAt) continue;
    if (localRecord) updated.push(record);
    else added.push(record);
    recordsById.set(record.id, record);
  }
  return { all: [...recordsById.values()], added, updated };
}
