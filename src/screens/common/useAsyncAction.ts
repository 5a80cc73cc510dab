import { useRef, useState } from 'react';

interface AsyncAction<Args extends unknown[]> {
  /** Starts the action, unless it is already running. */
  run: (...args: Args) => void;
  isPending: boolean;
}

/** Wraps `action` for a button, so that a double tap acts once. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): AsyncAction<Args> {
  // The ref blocks a second tap that arrives before the state has rendered.
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    void action(...args).finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return { run, isPending };
}
