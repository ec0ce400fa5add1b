import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Absorbs all touches just after it mounts, for as long as the second tap of a double tap takes. */
export function TouchBlocker(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    isActive && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
  );
}
