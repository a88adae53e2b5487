import { useWindowDimensions } from 'react-native';
import { breakpoint } from '../styles/theme';

export function useWidth() {
  const { width } = useWindowDimensions();
  return { isPhone: width < breakpoint.tablet, isDesk: width >= breakpoint.desk };
}
