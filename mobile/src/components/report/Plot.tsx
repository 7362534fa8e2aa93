import { formatInAccra, type cumulativeSpending } from '@school-wallet/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Inline, Text } from '@/components/common';
import { size } from '@/constants/theme';
import { useColors, useLargeText } from '@/hooks/common/theme';

export type Point = ReturnType<typeof cumulativeSpending>[number];

const HEIGHT = 132;
/** Room for a dot at the very top or bottom. */
const INSET = 8;
const WEEK = 7;
const DASHES = { strokeWidth: 1.5, strokeDasharray: [5, 4] };

export function LimitKey({ label }: { label: string }) {
  const colors = useColors();
  return (
    <Inline gap="xs">
      <Svg width={16} height={2}>
        <Line x2={16} y1={1} y2={1} stroke={colors.danger} {...DASHES} />
      </Svg>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Inline>
  );
}

/** A running total by day, under a dashed limit line. */
export function Plot({ points, limitMinor }: { points: Point[]; limitMinor: number | null }) {
  const colors = useColors();
  const largeText = useLargeText();
  const [width, setWidth] = useState(0);
  const isWeek = points.length === WEEK;
  const totals = points.flatMap(({ spentMinor }) => spentMinor ?? []);
  const top = Math.max(1, limitMinor ?? 0, ...totals);

  const x = (index: number) => ((index + 0.5) / points.length) * width;
  const y = (minor: number) => HEIGHT - INSET - (minor / top) * (HEIGHT - 2 * INSET);
  const across = (minor: number) => ({ x2: width, y1: y(minor), y2: y(minor) });
  const today = totals.length - 1;
  const line = [`0,${y(0)}`, ...totals.map((total, index) => `${x(index)},${y(total)}`)].join(' ');

  function labelOf({ day }: Point, index: number) {
    if (isWeek) return formatInAccra(day, 'ddd').slice(0, largeText ? 1 : 3);
    return index % WEEK === 0 ? formatInAccra(day, 'D') : null;
  }

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        <Line {...across(0)} stroke={colors.border} />
        {limitMinor !== null && <Line {...across(limitMinor)} stroke={colors.danger} {...DASHES} />}
        <Polygon points={`${line} ${x(today)},${y(0)}`} fill={colors.primary} fillOpacity={0.12} />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {totals.map(
          (total, index) =>
            (isWeek || index === today) && (
              <Circle
                key={index}
                cx={x(index)}
                cy={y(total)}
                r={index === today ? 5 : 3}
                fill={index === today ? colors.primary : colors.card}
                stroke={colors.primary}
                strokeWidth={2}
              />
            ),
        )}
      </Svg>
      <View style={styles.axis}>
        {points.map((point, index) => (
          <View key={point.day} style={styles.tick}>
            <Text variant="caption" color={index === today ? 'text' : 'muted'} center style={styles.label}>
              {labelOf(point, index)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  tick: { flex: 1, alignItems: 'center' },
  label: { width: size.touch },
});
