import { Modal, ScrollView, View } from 'react-native';
import { Settling } from '@/hooks/pressInput/settling';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';
import { Tappable } from './Tappable';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  message: string;
  /** The safe way out, which Escape and Android's back take too. */
  dismissLabel: string;
  onDismiss(): void;
  /** The destructive choice, which takes no press until there was time to read the question. */
  confirm?: { label: string; onPress(): void };
}

export function Dialog({ title, message, dismissLabel, onDismiss, confirm }: Props) {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <Heading centered>{title}</Heading>
            <Text tone="quietText" centered>
              {message}
            </Text>
          </ScrollView>
          {/* Another question in the same dialog gets buttons of its own. */}
          <View key={title} style={styles.choices}>
            <Tappable label={dismissLabel} onPress={onDismiss} style={styles.choice}>
              <Text preset="strong" tone="accent" centered>
                {dismissLabel}
              </Text>
            </Tappable>
            {confirm && (
              <Settling>
                <Tappable {...confirm} style={styles.choice}>
                  <Text preset="strong" tone="wrong" centered>
                    {confirm.label}
                  </Text>
                </Tappable>
              </Settling>
            )}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    backgroundColor: colors.scrim,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '100%',
    backgroundColor: colors.dialog,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  words: { padding: SPACE.lg, gap: SPACE.sm },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    paddingTop: 1,
    backgroundColor: colors.hairline,
  },
  choice: {
    flexGrow: 1,
    minWidth: '49%',
    maxWidth: '100%',
    minHeight: SIZE.button,
    padding: SPACE.sm,
    borderRadius: 0,
    backgroundColor: colors.dialog,
    outlineOffset: -8,
  },
}));
