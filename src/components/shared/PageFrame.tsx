import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeArea } from '@/hooks/useSafeArea';
import { themedStyles } from '@/theme';

export interface FrameProps {
  children: ReactNode;
  testID?: string;
}

/** The page colour behind everything, and the safe area around it. */
export function PageFrame({ children, testID }: FrameProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeArea();
  const safeArea = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View role="main" testID={testID} style={[styles.frame, safeArea]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ frame: { flex: 1, backgroundColor: colors.page } }));
