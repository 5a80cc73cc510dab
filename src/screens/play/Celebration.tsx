import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Suit } from '../../ui/cards/Suit';
import type { SuitName } from '../../ui/cards/suits';
import { useIsMotionReduced } from '../../ui/ReducedMotionContext';
import { BRAND_COLORS } from '../../ui/theme/colors';

const DURATION_MS = 1800;
/** The length of the transition that reveals the scoreboard after Save. */
const DELAY_MS = 300;
const PIECE_COUNT = 24;
const FALL_DISTANCE = 420;
const SUITS: SuitName[] = ['spade', 'heart', 'diamond', 'club'];
const PIECE_COLORS = [BRAND_COLORS.teamA, BRAND_COLORS.teamB, BRAND_COLORS.text];

/** Each piece's variation is derived from its index, with multipliers that avoid a visible pattern. */
function Piece({ index, progress }: { index: number; progress: Animated.Value }) {
  const variation = ((index * 7) % 11) / 10;
  const start = variation * 0.3;
  const translateY = progress.interpolate({
    inputRange: [start, 1],
    outputRange: [0, FALL_DISTANCE * (0.6 + ((index * 3) % 5) / 10)],
    extrapolate: 'clamp',
  });
  const rotate = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', `${(variation - 0.5) * 720}deg`],
  });
  const opacity = progress.interpolate({
    inputRange: [start, start + 0.05, 0.8, 1],
    outputRange: [0, 1, 1, 0],
    extrapolate: 'clamp',
  });

  return (
    <Animated.View
      style={[
        styles.piece,
        { left: `${(index / PIECE_COUNT) * 96}%`, opacity, transform: [{ translateY }, { rotate }] },
      ]}
    >
      <Suit
        suit={SUITS[index % SUITS.length] ?? 'spade'}
        size={12 + variation * 10}
        color={PIECE_COLORS[index % PIECE_COLORS.length]}
      />
    </Animated.View>
  );
}

/** Suit symbols fall once over the winner banner. With Reduce Motion only the haptic remains. */
export function Celebration() {
  const { device } = useServices();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => device.playHaptic('success'), [device]);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.timing(progress, {
      toValue: 1,
      delay: DELAY_MS,
      duration: DURATION_MS,
      easing: (fraction) => fraction,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, isMotionReduced]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 2, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: 0 },
});
