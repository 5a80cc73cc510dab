import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useIsMotionReduced } from './ReducedMotionContext';
import type { ColorName } from './theme/colors';
import { RADII } from './theme/metrics';
import { useColors } from './theme/ThemeContext';

const ANIMATION_DURATION_MS = 450;

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** A decorative bar. The caller states its value in text. */
export function ProgressBar({ fraction, color = 'primary', trackColor = 'surfaceMuted' }: ProgressBarProps) {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(fraction));

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(fraction);
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: fraction,
      duration: ANIMATION_DURATION_MS,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, fraction, isMotionReduced]);

  const width = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
    extrapolate: 'clamp',
  });
  return (
    <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <Animated.View style={[styles.fill, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADII.pill },
});
