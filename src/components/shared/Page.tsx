import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { SaveWarning } from './SaveWarning';
import { Heading } from './Text';

interface FrameProps {
  children: ReactNode;
  /** Swallows taps. */
  inert?: boolean;
  testID?: string;
}

/** The page colour behind everything, and the safe area around it. */
export function PageFrame({ children, inert, testID }: FrameProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View role="main" testID={testID} style={[styles.frame, safeArea]}>
      {children}
      {inert && <View style={styles.shield} />}
    </View>
  );
}

interface Props extends FrameProps {
  title: string;
  onBack?(): void;
  action?: ReactNode;
  /** Stays in reach however long the content is. */
  footer?: ReactNode;
}

export function Page({ title, onBack, action, footer, children, ...frame }: Props) {
  const styles = useStyles();
  return (
    <PageFrame {...frame}>
      <View style={[styles.column, styles.header]}>
        {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
        <Heading level={1} style={[styles.title, !onBack && styles.titleAlone]}>
          {title}
        </Heading>
        {action}
      </View>
      <View style={styles.column}>
        <SaveWarning />
      </View>
      <ScrollView
        // So that a keyboard can scroll a page that holds only text.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={styles.footerEdge}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </PageFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  shield: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.xs,
  },
  title: { flex: 1 },
  titleAlone: { paddingLeft: SPACE.md - SPACE.xs },
  content: { flexGrow: 1, padding: SPACE.md, paddingTop: SPACE.xs, gap: SPACE.md },
  footerEdge: { borderTopWidth: 1, borderTopColor: colors.hairline },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md - SPACE.xs,
    gap: SPACE.sm,
  },
}));
