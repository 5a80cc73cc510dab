import { useRef } from 'react';
import { useDialogs } from './useDialogs';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * Asks with `title` before the screen is left while `hasChanges`.
 * Returns the function that turns the question off, for leaving after a save.
 */
export function useDiscardGuard(hasChanges: boolean, title: string): () => void {
  const { confirmDiscard } = useDialogs();
  const isLeavingAllowed = useRef(false);

  useLeaveGuard(hasChanges, async () => isLeavingAllowed.current || confirmDiscard(title));

  return () => {
    isLeavingAllowed.current = true;
  };
}
