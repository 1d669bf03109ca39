import { StyleSheet } from 'react-native';
import { Card } from '@/components/shared/Card';
import type { GroupProps } from '@/components/shared/Group';
import { useIsTall } from '@/hooks/useIsTall';
import { RADIUS } from '@/theme';

/** Half a row, or a whole one with large text. Tight on small phones, to show what follows. */
export function Tile(props: GroupProps) {
  return <Card style={[styles.tile, useIsTall() ? styles.roomy : styles.tight]} {...props} />;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '48.5%', maxWidth: '100%' },
  tight: { gap: 2, padding: 7, paddingVertical: 6, borderRadius: RADIUS.control },
  roomy: { gap: 6, padding: 12, paddingHorizontal: 11 },
});
