import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

export const useIsShortScreen = (): boolean => useWindowDimensions().height < MIN_REGULAR_HEIGHT;
