import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  neutral: { color: colors.text, icon: 'information-circle' },
  info: { color: colors.accent, icon: 'information-circle' },
  success: { color: colors.success, icon: 'checkmark-circle' },
  warning: { color: colors.warning, icon: 'warning' },
  error: { color: colors.danger, icon: 'alert-circle' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Makes the whole notice a button. Do not combine it with `children`. */
  onPress?: () => void;
  /** Actions below the text. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon, title, message, onPress, children }: NoticeProps): ReactElement {
  const { color, icon: toneIcon } = TONES[tone];
  const fullText = [title, message].filter(Boolean).join('. ');
  const isError = tone === 'error';
  useAnnouncement(isError ? fullText : null);

  const style = [styles.notice, { backgroundColor: withOpacity(color, 0.1), borderColor: withOpacity(color, 0.3) }];
  const content = (
    <View style={styles.row}>
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="secondaryStrong">{title}</AppText>}
        {message !== undefined && (
          <AppText variant="secondary" color={title === undefined ? colors.text : colors.textSecondary}>
            {message}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable accessibilityLabel={fullText} onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View role={isError ? 'alert' : undefined} aria-live={isError ? 'off' : 'polite'} style={style}>
      {content}
      {children}
    </View>
  );
}

/** The note beside an action that is disabled without a connection. `message` names the action. */
export function OfflineNote({ message }: { message: string }): ReactElement {
  return <Notice tone="neutral" icon="cloud-offline" title="Offline" message={message} />;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
