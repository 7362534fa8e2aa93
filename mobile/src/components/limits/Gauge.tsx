import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components/common';
import { useLargeText } from '@/hooks/common/theme';
import { Ring } from './Ring';

/** A ring with its words beside it. Large text needs the ring's room. */
export function Gauge({ children, ...ring }: ComponentProps<typeof Ring> & { children: ReactNode }) {
  const largeText = useLargeText();
  return (
    <Inline gap={ring.hue ? 'sm' : 'md'}>
      {!largeText && <Ring {...ring} />}
      <View style={[styles.words, !ring.hue && styles.airy]}>{children}</View>
    </Inline>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, airy: { gap: 2 } });
