import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** Replaces the preset's Modal, which never calls `onDismiss`. As on a phone, only iOS calls it. */
export function FakeModal({ visible = true, onDismiss, children, ...props }: ModalProps): ReactNode {
  const wasVisible = useRef(visible);
  const notifyDismissed = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) notifyDismissed();
    wasVisible.current = visible;
  }, [visible]);

  return visible ? <View {...props}>{children}</View> : null;
}
