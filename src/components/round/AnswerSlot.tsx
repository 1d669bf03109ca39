import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { useRound } from '@/hooks/useRound';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { TypedDigits } from './KeyEcho';

// The check is always there, since to show it is quicker than to build it.
const CHECK = <Icon name="check" tone="right" />;
const CROSS = <Icon name="cross" tone="wrong" />;

/** `size` is the font size of the task above. */
export function AnswerSlot({ size }: { size: number }) {
  const styles = useStyles();
  const verdict = useRound(({ phase }) => (phase === 'right' || phase === 'wrong' ? phase : null));
  const slotSize = { width: size * 4.75, height: Math.round(size * 1.35) };
  return (
    <View style={[styles.slot, slotSize, verdict && styles[verdict]]}>
      <Text
        preset="strong"
        fixedSize={Math.round(size * 0.85)}
        tone={verdict ?? 'text'}
        style={verdict === 'wrong' && styles.struck}
        testID="typed-answer"
      >
        <TypedDigits />
      </Text>
      <View style={[styles.sign, !verdict && styles.unseen]}>
        {verdict === 'wrong' ? CROSS : CHECK}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.mark,
    backgroundColor: colors.dialog,
  },
  right: { borderColor: colors.right },
  wrong: { borderColor: colors.wrong },
  struck: { textDecorationLine: 'line-through' },
  sign: { position: 'absolute', right: SPACE.sm },
  unseen: { opacity: 0 },
}));
