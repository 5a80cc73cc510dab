import { useEffect, useState } from 'react';
import type { UndoEntry } from '../../store/AppState';

const UNDO_BAR_TIMEOUT_MS = 12_000;

/** Returns `undoEntry` until `UNDO_BAR_TIMEOUT_MS` has passed. The menu offers Undo after that. */
export function useRecentUndoEntry(undoEntry: UndoEntry | null): UndoEntry | null {
  const [expiredEntry, setExpiredEntry] = useState<UndoEntry | null>(null);

  useEffect(() => {
    if (undoEntry === null) return undefined;
    const timer = setTimeout(() => setExpiredEntry(undoEntry), UNDO_BAR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [undoEntry]);

  return undoEntry === expiredEntry ? null : undoEntry;
}
