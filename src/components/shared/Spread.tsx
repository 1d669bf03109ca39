import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/theme';

/** Side by side while there is room, and one under the other with large text. */
export const Spread = ({ style, ...rest }: ViewProps) => (
  <View style={[styles.spread, style]} {...rest} />
);

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
});
