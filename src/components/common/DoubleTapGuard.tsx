/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap does not
 * activate a control that has just appeared under the finger.
 */
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

export const DoubleTapGuard = () => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timerId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
};
