import { Platform, View, type ViewProps } from 'react-native';

export interface GroupProps extends ViewProps {
  /** What a screen reader says instead of the parts. */
  sentence?: string;
}

export function Group({ sentence, ...rest }: GroupProps) {
  if (!sentence) return <View {...rest} />;
  // In a browser, only the role of a picture lets a label replace the content.
  return (
    <View
      accessible
      role={Platform.OS === 'web' ? 'img' : undefined}
      aria-label={sentence}
      {...rest}
    />
  );
}
