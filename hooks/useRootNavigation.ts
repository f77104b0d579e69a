import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '@/lib/navigation/routes';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
