import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParamList } from '../navigation/types';

type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

/** `useNavigation` with the stack's own methods: `push`, `replace`, `popTo` and `popToTop`. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
