import type { ComponentProps } from 'react';
import { Group } from '@/components/shared/Group';
import { MathText } from '@/components/shared/Text';
import { spokenMath } from '@/services/tasks/taskWords';

/** Words with arithmetic in them: read aloud with its signs, and never wrapped at one. */
export const MathSentence = ({ children, ...rest }: ComponentProps<typeof MathText>) => (
  <Group sentence={spokenMath(children)}>
    <MathText preset="small" {...rest}>
      {children.replace(/ ([+−×÷=]) /g, '\u00a0$1\u00a0')}
    </MathText>
  </Group>
);
