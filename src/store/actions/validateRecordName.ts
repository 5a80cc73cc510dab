import type { Group, Player } from '../../domain/profile';
import { createFailure } from '../../domain/result';
import { validateName, type NameKind } from '../../domain/validateName';
import type { ActionResult } from '../AppActions';

/** Returns the normalized `name`, which must differ from that of each of `records` except `recordId`. */
export function validateRecordName(
  name: string,
  kind: NameKind,
  records: readonly (Group | Player)[],
  recordId?: string,
): ActionResult<string> {
  const otherNames = records.filter((record) => record.id !== recordId).map((record) => record.name);
  const result = validateName(name, kind, otherNames);
  return result.ok ? result : createFailure({ code: 'invalidName', issue: result.error });
}
