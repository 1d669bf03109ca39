import { useMemo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { useRound } from '@/hooks/useRound';
import { SLOT_EMS } from '@/services/pad/roundLayout';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { TypedDigits } from './KeyEcho';

/** `size` is the font size of the task. */
export function AnswerSlot({ size }: { size: number }) {
  const styles = useStyles();
  const verdict = useRound(({ phase }) => (phase === 'right' || phase === 'wrong' ? phase : null));
  const slotSize = { width: size * SLOT_EMS.width, height: Math.floor(size * SLOT_EMS.height) };
  const signSize = Math.min(24, Math.round(size * 0.55));
  // The check is always there, since to show it is quicker than to build it.
  const check = useMemo(() => <Icon name="check" tone="right" size={signSize} />, [signSize]);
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
        {verdict === 'wrong' ? <Icon name="cross" tone="wrong" size={signSize} /> : check}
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
