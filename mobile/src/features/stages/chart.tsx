import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LineGraph } from 'react-native-graph';
import type { ticksOverMonths } from '@daily-play/domain/skills';

export interface ChartProps {
  series: ReturnType<typeof ticksOverMonths>;
  color: string;
  height: number;
}

export function Chart({ series, color, height }: ChartProps) {
  const points = useMemo(
    () => series.map(({ month, total }) => ({ date: new Date(`${month}-01`), value: total })),
    [series],
  );
  const fill = useMemo(() => [`${color}40`, `${color}08`], [color]);
  return (
    <GestureHandlerRootView style={{ height }}>
      <LineGraph
        animated
        points={points}
        color={color}
        gradientFillColors={fill}
        verticalPadding={4}
        horizontalPadding={2}
        style={{ flex: 1 }}
      />
    </GestureHandlerRootView>
  );
}
