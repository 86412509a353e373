import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';

import { colors, COLUMN_WIDTH, fonts, space } from '@/theme';

const HEIGHT = 184;
const EDGE = { top: 28, right: 8, bottom: 24, left: 40 };
const LETTERING = { fontFamily: fonts.regular, fontSize: 12, fill: colors.muted };

export interface Scales {
  /** From a fraction of the plot's width, 0 to 1. */
  x(fraction: number): number;
  y(value: number): number;
}

interface Props {
  /** What a screen reader says in place of the picture. */
  label: string;
  unit: string;
  /** Rising; the first and the last bound the plot. */
  ticks: number[];
  /** At fractions of the width. */
  dates: { at: number; text: string }[];
  children: (scales: Scales) => ReactNode;
}

/** The axes and grid that the charts share. */
export function Plot({ label, unit, ticks, dates, children }: Props) {
  // The width inside a card on a page, so that the first frame has the chart. Layout corrects it.
  const likely = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 4 * space.lg - 2;
  const [width, setWidth] = useState(likely);
  const low = Math.min(...ticks);
  const high = Math.max(...ticks);
  const x = (fraction: number) => EDGE.left + fraction * (width - EDGE.left - EDGE.right);
  const y = (value: number) =>
    EDGE.top + ((high - value) / (high - low)) * (HEIGHT - EDGE.top - EDGE.bottom);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.plot}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Text {...LETTERING} x={0} y={12}>
            {unit}
          </Text>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={x(0)}
                x2={x(1)}
                y1={y(tick)}
                y2={y(tick)}
                stroke={tick === low ? colors.outline : colors.border}
              />
              <Text {...LETTERING} x={EDGE.left - 8} y={y(tick) + 4} textAnchor="end">
                {String(tick)}
              </Text>
            </G>
          ))}
          {dates.map(({ at, text }) => (
            <Text
              key={at}
              {...LETTERING}
              x={x(at < 0.1 ? 0 : at > 0.9 ? 1 : at)}
              y={HEIGHT - 4}
              textAnchor={at < 0.1 ? 'start' : at > 0.9 ? 'end' : 'middle'}
            >
              {text}
            </Text>
          ))}
          {children({ x, y })}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
