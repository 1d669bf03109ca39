import Svg, { Path } from 'react-native-svg';
import { usePalette, type Palette } from '@/theme';

const OUTLINES = {
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  expand: 'M6 9l6 6 6-6',
  collapse: 'M6 15l6-6 6 6',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  cross: 'M6 6l12 12M18 6L6 18',
  flag: 'M6 21V4h13l-3 4.5 3 4.5H6',
  backspace: 'M9 5h11a2 2 0 012 2v10a2 2 0 01-2 2H9l-7-7zM12 9.5l5 5M17 9.5l-5 5',
  settings:
    'M3 7h9M18 7h3M3 17h3M12 17h9M12 7a3 3 0 106 0 3 3 0 10-6 0M6 17a3 3 0 106 0 3 3 0 10-6 0',
  practice: 'M4 13.5a8 8 0 1016 0 8 8 0 10-16 0M12 13.5l3-3.5M9.5 2.5h5',
  tricks: 'M9.5 21h5M9 17.5c0-2.5-3.5-4-3.5-8.5a6.5 6.5 0 0113 0c0 4.5-3.5 6-3.5 8.5z',
  progress: 'M5 20v-6M12 20V4M19 20V9',
};

export type IconName = keyof typeof OUTLINES;

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
}

export function Icon({ name, size = 24, tone = 'text' }: Props) {
  const colors = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path
        d={OUTLINES[name]}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={size < 18 ? 3 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
