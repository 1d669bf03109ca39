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
