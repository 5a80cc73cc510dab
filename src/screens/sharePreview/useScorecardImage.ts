import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { renderScorecardImage, type ScorecardImage } from './scorecard/renderScorecardImage';
import type { Scorecard } from './scorecard/Scorecard';

export type ScorecardImageState =
  | { status: 'drawing' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; image: ScorecardImage };

/** Draws `scorecard`, and never returns the image of an earlier one. */
export function useScorecardImage(scorecard: Scorecard): ScorecardImageState {
  const { fonts, logFailure } = useServices();
  const [outcome, setOutcome] = useState<{ scorecard: Scorecard; image: ScorecardImage | null } | null>(null);
  const isSettled = outcome?.scorecard === scorecard;

  useEffect(() => {
    if (isSettled) return undefined;
    let isCurrent = true;
    function storeImage(image: ScorecardImage | null) {
      if (isCurrent) setOutcome({ scorecard, image });
    }
    renderScorecardImage(scorecard, fonts).then(storeImage, (error: unknown) => {
      logFailure('renderScorecardImage', error);
      storeImage(null);
    });
    return () => {
      isCurrent = false;
    };
  }, [fonts, logFailure, scorecard, isSettled]);

  if (!isSettled) return { status: 'drawing' };
  if (outcome.image === null) return { status: 'failed', retry: () => setOutcome(null) };
  return { status: 'ready', image: outcome.image };
}
