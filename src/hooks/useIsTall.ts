import { useWindowDimensions } from 'react-native';

/** Whether the window has room to spare, as all but the smallest phones do. */
export const useIsTall = () => useWindowDimensions().height >= 720;
