import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParamList } from './types';

export type AppNavigation = NativeStackNavigationProp<RootParamList>;

/** Returns the typed navigation object. `popToTop()` returns to the tabs. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
