import { View, type ViewProps } from 'react-native';
import { spokenAs } from './spokenAs';

export interface GroupProps extends ViewProps {
  /** What a screen reader says instead of the parts. */
  sentence?: string;
}

export function Group({ sentence, ...rest }: GroupProps) {
  return sentence ? <View accessible {...spokenAs(sentence)} {...rest} /> : <View {...rest} />;
}
