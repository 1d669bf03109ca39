import { View } from 'react-native';
import { Tappable } from '@/components/shared/Tappable';
import { Heading, MathText, Text } from '@/components/shared/Text';
import { RADIUS, SPACE, themedStyles } from '@/theme';

interface Props<Value> {
  title: string;
  options: readonly { value: Value; text: string; label?: string }[];
  chosen: Value;
  onChoose(value: Value): void;
  note?: string;
}

export function Choices<Value>({ title, options, chosen, onChoose, note }: Props<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.choices}>
      <Heading preset="label" tone="quietText" style={styles.line}>
        {title}
      </Heading>
      {options.map(({ value, text, label = text }) => {
        const selected = value === chosen;
        return (
          <Tappable
            key={text}
            label={label}
            accessibilityState={{ selected }}
            aria-pressed={selected}
            onPress={() => onChoose(value)}
            style={[styles.option, selected && styles.selected]}
            pressedStyle={selected ? styles.selectedPressed : undefined}
          >
            <Text preset="strong" tone={selected ? 'onFill' : 'text'} centered>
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
  selected: { backgroundColor: colors.fill },
  selectedPressed: { backgroundColor: colors.fillPressed },
}));
