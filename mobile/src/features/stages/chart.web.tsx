import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { ChartProps } from './chart';

/** The same line as SVG. In a browser react-native-graph needs WebGL and a download of 3 MB, so it fails offline. */
export function Chart({ series, color, height }: ChartProps) {
  const gradient = useId();
  const last = series.length - 1;
  const highest = Math.max(1, ...series.map(({ total }) => total));
  const y = (month: number) => 1 - (series[month]?.total ?? 0) / highest;
  // Each month pulls a curve that ends halfway to the next, so the line is smooth and never dips.
  const curves = series.map((_, month) => {
    const next = Math.min(month + 1, last);
    return `Q ${month} ${y(month)} ${(month + next) / 2} ${(y(month) + y(next)) / 2}`;
  });
  const line = `M 0 ${y(0)} ${curves.join(' ')}`;
  return (
    <Svg width="100%" height={height} viewBox={`0 -0.04 ${last} 1.08`} preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={gradient} x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.25} />
          <Stop offset="1" stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={`${line} V 1.04 H 0`} fill={`url(#${gradient})`} />
      <Path d={line} fill="none" stroke={color} strokeWidth={3} vectorEffect="non-scaling-stroke" />
    </Svg>
  );
}
