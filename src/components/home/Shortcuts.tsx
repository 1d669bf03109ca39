import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Text } from '@/components/shared/Text';
import { SPACE, themedStyles } from '@/theme';

const SHORTCUTS = [
  { label: 'Practice', icon: 'practice' },
  { label: 'Tricks', icon: 'tricks' },
  { label: 'Progress', icon: 'progress' },
] as const satisfies { label: string; icon: IconName }[];

export function Shortcuts({
  onOpen,
}: {
  onOpen(screen: (typeof SHORTCUTS)[number]['label']): void;
}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ label, icon }) => (
        <Tappable key={label} label={label} onPress={() => onOpen(label)} style={styles.tile}>
          <Icon name={icon} tone="accent" />
          <Text preset="label">{label}</Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    gap: SPACE.xs,
    paddingVertical: SPACE.md - SPACE.xs,
    paddingHorizontal: SPACE.sm,
    backgroundColor: colors.card,
  },
}));
