import { showErrorToast } from '@/hooks/useToast';

import { useIsOnline } from './useIsOnline';
import { useLocalCopy } from './useLocalCopy';
import { useSession } from './useSession';

interface KeepOnPhoneAction {
  title: string;
  subtitle: string;
  icon: 'arrow-down-circle' | 'cloud-outline';
  isDisabled: boolean;
  onPress(): void;
}

/** The menu entry that turns "Keep on phone" on or off. A failed download shows a toast. */
export function useKeepOnPhoneAction(mediaId: string): KeepOnPhoneAction {
  const { mediaFiles } = useSession();
  const isOnline = useIsOnline();
  const { isOnPhone, isKept, downloadFraction } = useLocalCopy(mediaId);
  const needsConnection = !isOnPhone && !isOnline;
  const onPress = (): void => void mediaFiles.setKeptOnPhone(mediaId, !isKept).catch(showErrorToast);

  if (isKept) {
    const subtitle = 'It stays in the cloud';
    return { title: 'Stop keeping on phone', subtitle, icon: 'cloud-outline', isDisabled: false, onPress };
  }
  return {
    title: 'Keep on phone',
    subtitle: needsConnection ? 'Offline' : 'Plays at rinks without signal',
    icon: 'arrow-down-circle',
    isDisabled: needsConnection || downloadFraction !== null,
    onPress,
  };
}
