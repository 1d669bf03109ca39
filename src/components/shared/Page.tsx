import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { SIZE, SPACE, themedStyles } from '@/theme';
import { BackButton } from './Button';
import { PageFrame, type FrameProps } from './PageFrame';
import { SaveWarning } from './SaveWarning';
import { Heading } from './Text';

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
        {onBack && <BackButton onPress={onBack} />}
        <Heading level={1} preset="pageTitle" style={[styles.title, !onBack && styles.titleAlone]}>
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
