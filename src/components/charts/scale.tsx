import { Line, Text as SvgText, type TextProps } from 'react-native-svg';
import { FONT, usePalette, type Palette } from '@/theme';
import { GUTTER } from './TouchChart';

export const LABEL_SIZE = 12;
/** Of Lexend's widest digit at that size. */
export const DIGIT_WIDTH = 7.4;

/** The top of a scale that holds `value`: a round number whose half is whole. */
export function roundTop(value: number): number {
  const unit = 10 ** Math.max(0, Math.floor(Math.log10(value / 2)));
  return 2 * unit * Math.max(1, Math.ceil(value / (2 * unit)));
}

/** The least and greatest of the bulk of the values, so that one far out flattens no chart. */
export function bulkRange(values: readonly number[]) {
  const sorted = [...values].sort((x, y) => x - y);
  const quartile = (which: number) => sorted[Math.floor(((sorted.length - 1) * which) / 4)] ?? 0;
  const reach = Math.max(1.5 * (quartile(3) - quartile(1)), quartile(2) / 2);
  const bulk = sorted.filter(
    (value) => value >= quartile(1) - reach && value <= quartile(3) + reach
  );
  return { low: bulk[0] ?? 0, high: bulk.at(-1) ?? 0 };
}

interface LabelProps extends TextProps {
  tone?: keyof Palette;
  strong?: boolean;
}

export function ChartLabel({ tone = 'quietText', strong, ...rest }: LabelProps) {
  const colors = usePalette();
  return (
    <SvgText
      fontSize={LABEL_SIZE}
      fontFamily={strong ? FONT.strong : FONT.regular}
      textAnchor="middle"
      fill={colors[tone]}
      {...rest}
    />
  );
}

export function ScaleLine({ y, width, label }: { y: number; width: number; label: string }) {
  const { hairline } = usePalette();
  return (
    <>
      <Line x1={GUTTER} x2={width} y1={y} y2={y} stroke={hairline} />
      <ChartLabel x={GUTTER - 3} y={y + 4} textAnchor="end" fontSize={label.length > 3 ? 10 : 11}>
        {label}
      </ChartLabel>
    </>
  );
}
