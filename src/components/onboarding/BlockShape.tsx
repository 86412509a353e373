import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Txt } from '@/components/ui';
import { colors, radius, space } from '@/theme';

const WEEKS = [
  { name: 'Build', effort: 0.6, fill: colors.navyBorder },
  { name: 'Build', effort: 0.76, fill: colors.navyBorder },
  { name: 'Push', effort: 1, fill: colors.coral },
  { name: 'Deload', effort: 0.42, fill: colors.deload },
];

/** The rise and fall of a block, as Welcome's picture. */
export function BlockShape() {
  const tallest = Math.min(160, useWindowDimensions().height * 0.16);
  return (
    <View
      accessible
      role="img"
      aria-label="Four weeks: two to build, one to push and one to deload"
      style={styles.chart}
    >
      {WEEKS.map(({ name, effort, fill }, at) => (
        <View key={at} style={styles.week}>
          <View style={[styles.bar, { height: tallest * effort, backgroundColor: fill }]}>
            <Txt variant="number" maxFontSizeMultiplier={1}>
              {at + 1}
            </Txt>
          </View>
          <Txt variant="caption" tone="muted" centred maxFontSizeMultiplier={1.3}>
            {name}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  week: { flex: 1, gap: 6 },
  bar: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
    borderRadius: radius.tile,
  },
});
