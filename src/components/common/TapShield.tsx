import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 400;

type Props = {
  /** Changes whenever other controls move under the finger. */
  arrangement: string;
};

/** Covers its parent just long enough to take the second half of a double tap. */
export function TapShield({arrangement}: Props) {
  const [settled, setSettled] = useState(arrangement);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(arrangement), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [arrangement]);

  return (
    settled !== arrangement && (
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
