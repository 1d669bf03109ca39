import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style'> {
  value: string;
  label: string;
}

/** A number with what it counts beneath it. */
export const Figure = ({ value, label, style }: Props) => (
  <View accessible style={style}>
    <Text preset="strong">{value}</Text>
    <Text preset="caption" tone="quietText">
      {label}
    </Text>
  </View>
);
