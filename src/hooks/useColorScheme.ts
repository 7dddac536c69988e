import {useColorScheme as useSystemScheme} from 'react-native';

export const useColorScheme = () =>
  useSystemScheme() === 'dark' ? 'dark' : 'light';
