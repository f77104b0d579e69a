import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, spacing } from '@/constants/theme';
import type { RootScreenProps } from '@/lib/navigation/routes';

const SECTIONS: readonly { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'eye-off',
    title: 'No ads, no tracking',
    text: 'Rinkreel has no ads, no analytics and no advertising identifier. We never sell or share your data.',
  },
  {
    icon: 'albums',
    title: 'What we keep',
    text: 'Your e-mail address, the skater names you enter, your videos, photos and music, your labels, notes and programs, and any feedback you send. They are stored with our cloud hosting providers.',
  },
  {
    icon: 'lock-closed',
    title: 'Who can see it',
    text: 'No other user can. There are no public profiles or feeds. Originals are kept unchanged, so a file you import keeps any location that your camera put in it. Studio videos have none.',
  },
  {
    icon: 'sparkles',
    title: 'What our servers do',
    text: "They look at a clip only when you ask: to find jumps and spins, to match music, or to make a highlight. They don't recognize faces, and your clips train nothing.",
  },
  {
    icon: 'bandage',
    title: 'Crash reports',
    text: 'If the app breaks, it tells us where in the code, with the app and system version. A report has no names, addresses, notes or video, and is deleted with your account.',
  },
  {
    icon: 'people',
    title: 'Children',
    text: "A parent or coach should hold the account for a young skater. Ask before you film or share someone else's child.",
  },
  {
    icon: 'hand-left',
    title: "You're in charge",
    text: 'Download all of your data or delete your account from More at any time. Deleting removes everything from our servers within 30 days.',
  },
];

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Privacy" onBack={navigation.goBack} />}>
      {SECTIONS.map(({ icon, title, text }) => (
        <Card key={title} style={styles.card}>
          <View style={styles.heading}>
            <Icon name={icon} size={18} color={colors.accent} />
            <AppText variant="bodyStrong" role="heading" style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText color={colors.textSecondary}>{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
