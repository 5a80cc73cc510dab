import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent for `DOUBLE_TAP_INTERVAL_MS` after mounting. The second half of a double tap then cannot
 * press a control that has just appeared under the finger.
 */
export function TapShield() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? (
    <View testID="tap-shield" aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
