import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/theme';

import { usePalette } from './ground';
import { Txt } from './Txt';

/** A bar filled to `fraction`, from 0 to 1. */
export function Meter({ fraction, color = colors.coral }: { fraction: number; color?: string }) {
  return (
    <View style={[styles.track, { backgroundColor: usePalette().track }]}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

interface Props {
  bars: readonly { label: string; value: number; text: string }[];
  /** The value of a full bar; the largest one unless given. */
  max?: number;
}

export function ShareBars({ bars, max = Math.max(...bars.map((bar) => bar.value)) }: Props) {
  return (
    <View role="list" style={styles.list}>
      {bars.map(({ label, value, text }) => (
        <View key={label} role="listitem" accessible style={styles.row}>
          <Txt style={styles.label}>{label}</Txt>
          <View style={styles.meter}>
            <Meter fraction={max > 0 ? Math.min(1, value / max) : 0} />
          </View>
          <Txt variant="small" tone="muted" style={styles.text}>
            {text}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
  list: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { width: '36%' },
  meter: { flex: 1 },
  text: { minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
