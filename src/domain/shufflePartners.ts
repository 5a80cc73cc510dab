import type { Pair } from './pair';

/** Returns one of the two pairings that differ from `partners`. `randomNumber` is in the range [0, 1). */
export function shufflePartners<T>(partners: Pair<Pair<T>>, randomNumber: number): Pair<Pair<T>> {
  const [[first, second], [third, fourth]] = partners;
  const [nextPartner, remainingPlayer] = randomNumber < 0.5 ? [third, fourth] : [fourth, third];
  return [
    [first, nextPartner],
    [second, remainingPlayer],
  ];
}
