import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Tappable } from './Tappable';
import { Heading, MathText, Text } from './Text';

interface Props<Value> {
  title?: string;
  options: readonly { value: Value; text: string; label?: string }[];
  chosen: Value;
  onChoose(value: Value): void;
  note?: string;
  onCard?: boolean;
}

export function Choices<Value>({ title, options, chosen, onChoose, note, onCard }: Props<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.choices}>
      {title && (
        <Heading preset="label" tone="quietText" style={styles.line}>
          {title}
        </Heading>
      )}
      {options.map(({ value, text, label = text }) => {
        const selected = value === chosen;
        return (
          <Tappable
            key={text}
            label={label}
            accessibilityState={{ selected }}
            aria-pressed={selected}
            onPress={() => onChoose(value)}
            style={[styles.option, onCard && styles.onCard, selected && styles.selected]}
            pressedStyle={selected ? styles.selectedPressed : undefined}
          >
            <Text preset={onCard ? 'label' : 'strong'} tone={selected ? 'onFill' : 'text'} centered>
              {text}
            </Text>
          </Tappable>
        );
      })}
      {note && (
        <MathText preset="small" tone="quietText" style={styles.line}>
          {note}
        </MathText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  line: { width: '100%' },
  option: {
    flexGrow: 1,
    // Six levels fit one row of the narrowest phone.
    minWidth: 44,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md - SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  onCard: { minHeight: 44, backgroundColor: colors.page },
  selected: { backgroundColor: colors.fill },
  selectedPressed: { backgroundColor: colors.fillPressed },
}));
