import { useWindowDimensions } from 'react-native';
import { roundLayout } from '@/services/pad/roundLayout';
import { useSafeArea } from './useSafeArea';

export function useRoundLayout() {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeArea();
  return roundLayout({ width: width - left - right, height: height - top - bottom });
}
