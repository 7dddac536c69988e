import {useWindowDimensions} from 'react-native';
import {sizes} from '../config/tokens';

export function useLayout() {
  const {width, height} = useWindowDimensions();
  return {width, height, isDesk: width >= sizes.desk};
}
