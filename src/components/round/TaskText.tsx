import type { TextProps } from 'react-native';
import { MathText } from '@/components/shared/Text';
import type { Task } from '@/services/tasks/task';
import { spokenTask, writtenTask } from '@/services/tasks/taskWords';

interface Props extends Pick<TextProps, 'style'> {
  task: Task;
  size: number;
}

export const TaskText = ({ task, size, style }: Props) => (
  <MathText
    role="heading"
    aria-label={spokenTask(task)}
    preset="strong"
    fixedSize={size}
    style={style}
    testID="task-text"
  >
    {writtenTask(task)}
  </MathText>
);
