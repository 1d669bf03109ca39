import type { ComponentProps } from 'react';
import { MathText } from '@/components/shared/Text';

/** Words with arithmetic in them, never wrapped at a sign. */
export const MathSentence = ({ children, ...rest }: ComponentProps<typeof MathText>) => (
  <MathText preset="small" {...rest}>
    {children.replace(/ ([+−×÷=]) /g, '\u00a0$1\u00a0')}
  </MathText>
);
