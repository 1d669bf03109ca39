import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import type { Operation } from '@/services/tasks/task';
import { MAX_TEXT_SCALE, TEXT_PRESETS, themedStyles } from '@/theme';
import { hasSigns, spokenAs } from './spokenAs';

type Tone = 'text' | 'quietText' | 'accent' | 'onFill' | 'right' | 'wrong' | Operation;

interface Props extends TextProps {
  preset?: keyof typeof TEXT_PRESETS;
  /** A size that ignores text scaling, for what has to fit a fixed space. */
  fixedSize?: number;
  tone?: Tone;
  centered?: boolean;
}

// Digits and signs have no direction of their own, so a right-to-left phone would reverse them.
const LEFT_TO_RIGHT_MARK = Platform.OS === 'web' ? '' : '\u200e';

const textIn = (children: ReactNode): string =>
  Children.toArray(children)
    .map((child) =>
      isValidElement<PropsWithChildren>(child) ? textIn(child.props.children) : child
    )
    .join('');

/** Any arithmetic in it is read aloud in words. */
export function Text({
  preset = 'body',
  fixedSize,
  tone = 'text',
  centered,
  style,
  ...rest
}: Props) {
  const tones = useTones();
  const text = textIn(rest.children).replace(LEFT_TO_RIGHT_MARK, '');
  return (
    <NativeText
      allowFontScaling={!fixedSize}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        presets[preset],
        tones[tone],
        styles.base,
        centered && styles.centered,
        !!fixedSize && { fontSize: fixedSize, lineHeight: Math.round(fixedSize * 1.25) },
        style,
      ]}
      {...(hasSigns(text) && spokenAs(text))}
      {...rest}
    />
  );
}

export const Heading = ({ level = 2, ...rest }: Props & { level?: 1 | 2 }) => (
  <Text role="heading" aria-level={level} preset="heading" {...rest} />
);

export const MathText = ({ children, ...rest }: Props & { children: string }) => (
  <Text {...rest}>{LEFT_TO_RIGHT_MARK + children}</Text>
);

const presets = StyleSheet.create(TEXT_PRESETS);

const styles = StyleSheet.create({
  base: { writingDirection: 'ltr', flexShrink: 1 },
  centered: { textAlign: 'center' },
});

const useTones = themedStyles((colors) => ({
  text: { color: colors.text },
  quietText: { color: colors.quietText },
  accent: { color: colors.accent },
  onFill: { color: colors.onFill },
  right: { color: colors.right },
  wrong: { color: colors.wrong },
  add: { color: colors.add },
  sub: { color: colors.sub },
  mul: { color: colors.mul },
  div: { color: colors.div },
}));
