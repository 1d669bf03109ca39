import { Spread } from './Spread';
import { Text } from './Text';

export const ValueRow = ({ label, value }: { label: string; value: string }) => (
  <Spread accessible>
    <Text tone="quietText">{label}</Text>
    <Text preset="strong">{value}</Text>
  </Spread>
);
