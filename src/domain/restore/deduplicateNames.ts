import type { Group, Player } from '../profile';
import { getNameKey, MAX_NAME_LENGTHS, normalizeName } from '../validateName';

/** A restored group or player whose name is taken and gets a number, as in "Ann (2)". */
export interface NameChange {
  kind: 'group' | 'player';
  previousName: string;
  name: string;
}

function createNumberedName(name: string, maxLength: number, takenKeys: ReadonlySet<string>): string {
  for (let number = 2; ; number += 1) {
    const suffix = ` (${number})`;
    const shortenedName = Array.from(name)
      .slice(0, maxLength - suffix.length)
      .join('');
    const numberedName = normalizeName(shortenedName + suffix);
    if (!takenKeys.has(getNameKey(numberedName))) return numberedName;
  }
}

/**
 * Makes the names of `records` unique. Those in `localRecords` keep their names.
 * A renamed record keeps its `updatedAt`, so restoring the same backup again changes nothing.
 */
export function deduplicateNames<Item extends Group | Player>(
  records: readonly Item[],
  localRecords: readonly Item[],
  kind: NameChange['kind'],
): { records: Item[]; nameChanges: NameChange[] } {
  const localNamesById = new Map(localRecords.map((record) => [record.id, record.name]));
  const localNameOwners = records.filter((record) => localNamesById.get(record.id) === record.name);
  // A local record owns its name. Any other name belongs to the first record that has it.
  const ownersByKey = new Map<string, Item>();
  for (const record of [...localNameOwners, ...records]) {
    const nameKey = getNameKey(record.name);
    if (!ownersByKey.has(nameKey)) ownersByKey.set(nameKey, record);
  }
  const takenKeys = new Set(ownersByKey.keys());
  const nameChanges: NameChange[] = [];

  const uniqueRecords = records.map((record) => {
    if (ownersByKey.get(getNameKey(record.name)) === record) return record;

    const name = createNumberedName(record.name, MAX_NAME_LENGTHS[kind], takenKeys);
    takenKeys.add(getNameKey(name));
    nameChanges.push({ kind, previousName: record.name, name });
    return { ...record, name };
  });
  return { records: uniqueRecords, nameChanges };
}
