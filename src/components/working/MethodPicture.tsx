import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { DRAWING_WIDTH, LABEL_SIZE, type Drawing } from '@/services/coaching/pictures/drawing';
import type { Operation } from '@/services/tasks/task';
import { FONT, usePalette } from '@/theme';

const MOST_WIDTH = 330;
/** From the middle of a digit down to its baseline. */
const BASELINE = 0.35 * LABEL_SIZE;

/** For the eye only: the steps beside it say the same. */
export function MethodPicture({ drawing, op }: { drawing: Drawing; op: Operation }) {
  const colors = usePalette();
  const { height, strokes, labels } = drawing;
  const inks = {
    main: colors[op],
    marked: colors.wrong,
    quiet: colors.quietText,
    plain: colors.text,
    answer: colors.right,
  };
  return (
    <View
      aria-hidden
      testID="method-picture"
      style={{ width: '100%', maxWidth: MOST_WIDTH, aspectRatio: DRAWING_WIDTH / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${height}`}>
        {strokes.map(({ path, ink, look }) => (
          <Path
            key={path}
            d={path}
            stroke={inks[ink]}
            strokeWidth={ink === 'marked' ? 2.75 : 1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={look === 'dashed' ? [3, 4] : undefined}
            fill={look === 'filled' ? inks[ink] : 'none'}
            fillOpacity={0.12}
          />
        ))}
        {labels.map(({ text, x, y, ink }, index) => (
          <SvgText
            key={index}
            x={x}
            y={y + BASELINE}
            fill={inks[ink]}
            fontSize={LABEL_SIZE}
            fontFamily={ink === 'plain' || ink === 'quiet' ? FONT.regular : FONT.strong}
            textAnchor="middle"
          >
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
