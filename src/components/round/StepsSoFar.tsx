import { View } from 'react-native';
import { MathText } from '@/components/shared/Text';
import { writtenStep } from '@/services/coaching/steps';
import type { StepLayout } from '@/services/pad/stepLayout';
import type { StepQuestion } from '@/services/round/questions';
import { TaskText } from './TaskText';

/** The task, its method and the finished steps. A short window shows the newest of those. */
export function StepsSoFar({ question, layout }: { question: StepQuestion; layout: StepLayout }) {
  const { task, walkthrough, step } = question;
  const { size, rowHeight, rows } = layout;
  const place = walkthrough.steps.indexOf(step);
  const finished = walkthrough.steps.slice(Math.max(0, place - (rows - 2)), place);
  const row = { lineHeight: rowHeight, flexShrink: 0 };
  return (
    <View style={{ height: rows * rowHeight, alignItems: 'center' }}>
      {rows > 0 && <TaskText task={task} size={rowHeight - 2} style={row} />}
      {rows > 1 && (
        <MathText
          tone="accent"
          fixedSize={Math.min(16, Math.floor(layout.panel.width / 23))}
          style={row}
        >
          {walkthrough.cue}
        </MathText>
      )}
      {finished.map((line, at) => (
        <MathText key={at} tone="quietText" fixedSize={size} style={row}>
          {writtenStep(line)}
        </MathText>
      ))}
    </View>
  );
}
