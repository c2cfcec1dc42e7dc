import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme.js';

export function useLayoutSize() {
  const { width, height } = useWindowDimensions();
  return {
    isTablet: width >= sizes.tabletWidth,
    isLargeTablet: width >= sizes.largeTabletWidth,
    isShort: height < sizes.shortHeight,
  };
}
