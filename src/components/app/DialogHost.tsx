import { useLayoutEffect, useState } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { useOldestDialog, type DialogProps } from '@/components/shared/Dialog';
import { Tappable } from '@/components/shared/Tappable';
import { Heading, Text } from '@/components/shared/Text';
import { Settling } from '@/hooks/pressInput/settling';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

/** Time for a closed modal to leave. `onDismiss` is no help: one closed before it showed has none. */
const LEAVING_MS = 300;

/**
 * The app's only native modal. On iOS, a second one that is presented with the first, or while the
 * first is leaving, never appears and can block every touch.
 */
export function DialogHost() {
  const dialog = useOldestDialog();
  const [isLeaving, setIsLeaving] = useState(false);
  const isOpen = dialog !== undefined && !isLeaving;

  useLayoutEffect(() => {
    if (!isOpen || Platform.OS !== 'ios') return;
    return () => {
      setIsLeaving(true);
      setTimeout(setIsLeaving, LEAVING_MS, false);
    };
  }, [isOpen]);

  return isOpen && <DialogModal {...dialog} />;
}

function DialogModal({ title, message, dismissLabel, onDismiss, confirm }: DialogProps) {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        {/* A dialog that follows in the same modal starts unscrolled, with buttons of its own. */}
        <View key={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <Heading centered>{title}</Heading>
            <Text tone="quietText" centered>
              {message}
            </Text>
          </ScrollView>
          <View style={styles.choices}>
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
