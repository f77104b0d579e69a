import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountCard } from '@/components/more/AccountCard';
import { SignOutDialog } from '@/components/more/SignOutDialog';
import { PlanComparison } from '@/components/plan/PlanComparison';
import { StorageMeter } from '@/components/storage/StorageMeter';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusChip } from '@/components/ui/StatusChip';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { colors, spacing } from '@/constants/theme';
import { BRAND_NAME } from '@/domain/brand';
import { formatBytes } from '@/domain/formatting';
import { FEEDBACK_BONUS_BYTES } from '@/domain/limits';
import { useLog } from '@/hooks/session/useLog';
import { useSetting } from '@/hooks/session/useSetting';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { APP_VERSION } from '@/lib/appVersion';

export function MoreTab(): ReactElement {
  const { navigate } = useRootNavigation();
  const isPlus = useLog((log) => log.account?.plan === 'plus');
  const hasBonus = useLog((log) => log.account?.feedbackBonusGranted);
  const [isWifiOnly, setIsWifiOnly] = useSetting('isWifiOnly');
  const [isStorageSaverEnabled, setIsStorageSaverEnabled] = useSetting('isStorageSaverEnabled');
  const [isSigningOut, setIsSigningOut] = useState(false);

  const planBadge = (
    <View>
      {isPlus ? <StatusChip label="Plus plan" icon="star" color={colors.plus} /> : <StatusChip label="Free plan" />}
    </View>
  );

  return (
    <Screen header={<ScreenHeader title="More" action={planBadge} />}>
      <AccountCard />
      <StorageMeter onPress={() => navigate('Storage')} />
      <ListGroup>
        <ListRow
          icon="chatbubble-ellipses"
          title="Feedback"
          subtitle={
            hasBonus
              ? 'Tell us what to improve'
              : `Tell us what you think, get ${formatBytes(FEEDBACK_BONUS_BYTES)} more`
          }
          onPress={() => navigate('Feedback')}
        />
      </ListGroup>

      <SectionHeader title="Settings" />
      <ListGroup>
        <SwitchRow
          icon="wifi"
          title="Upload on Wi-Fi only"
          subtitle="Clips wait on this phone until then"
          value={isWifiOnly}
          onChange={setIsWifiOnly}
        />
        <SwitchRow
          icon="leaf"
          title="Storage saver"
          subtitle="Record smaller clips, in 720p"
          value={isStorageSaverEnabled}
          onChange={setIsStorageSaverEnabled}
        />
      </ListGroup>

      {!isPlus && (
        <>
          <SectionHeader title="Plans" />
          <PlanComparison />
        </>
      )}

      <SectionHeader title="Your data" />
      <ListGroup>
        <ListRow icon="download" title="Download my data" onPress={() => navigate('DataDownload')} />
        <ListRow icon="shield-checkmark" title="Privacy" onPress={() => navigate('Privacy')} />
        <ListRow icon="code-slash" title="Open-source notices" onPress={() => navigate('Licenses')} />
      </ListGroup>
      <ListGroup>
        <ListRow icon="log-out" title="Sign out" trailing={null} onPress={() => setIsSigningOut(true)} />
        <ListRow icon="trash" title="Delete account" isDestructive onPress={() => navigate('DeleteAccount')} />
      </ListGroup>

      <View style={styles.version}>
        <BrandMark size={28} />
        <AppText variant="secondary" color={colors.textMuted}>
          {BRAND_NAME} {APP_VERSION}
        </AppText>
      </View>
      <SignOutDialog isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.md },
});
