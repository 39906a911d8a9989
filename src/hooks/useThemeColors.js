import { useColorScheme } from 'react-native';

import colors from '../constants/colors.json';

export function useThemeColors() {
  return useColorScheme() === 'dark' ? colors.dark : colors.light;
}
