import { ComparisonBars } from '@/components/shared/ComparisonBars';
import { inSeconds } from '@/services/numbers/numberWords';
import type { Comparison } from '@/services/progress/comparison';

interface Props {
  comparison: Comparison;
  earlier: string;
  later: string;
}

export const PaceBars = ({ comparison: { change, earlierMs, laterMs }, earlier, later }: Props) => (
  <ComparisonBars
    tone={change === 'faster' ? 'right' : 'accent'}
    bars={[
      { label: earlier, value: earlierMs, text: inSeconds(earlierMs) },
      { label: later, value: laterMs, text: inSeconds(laterMs) },
    ]}
  />
);
