import { useRef, type ReactElement } from 'react';

import { PlanComparison } from '@/components/plan/PlanComparison';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import { getMessageForCode } from '@/domain/errors';
import { formatBytes } from '@/domain/formatting';
import { FEEDBACK_BONUS_BYTES } from '@/domain/limits';
import { useLog } from '@/hooks/session/useLog';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function ProgramLimitSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const hasBonus = useLog((log) => log.account?.feedbackBonusGranted ?? false);
  const programName = useLog((log) => [...log.programs.values()][0]?.name);
  const isFeedbackRequested = useRef(false);

  function requestFeedback(): void {
    isFeedbackRequested.current = true;
    onClose();
  }

  function openRequestedFeedback(): void {
    if (isFeedbackRequested.current) navigation.navigate('Feedback');
    isFeedbackRequested.current = false;
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={getMessageForCode('programLimitReached')}
      onClose={onClose}
      onDismissed={openRequestedFeedback}
      footer={<Button label="Send feedback" icon="chatbubble-ellipses" variant="secondary" onPress={requestFeedback} />}
    >
      <AppText color={colors.textSecondary}>
        That’s one for all your skaters together. To start another, delete {programName ? `“${programName}”` : 'yours'},
        or upgrade to Plus when it arrives.
      </AppText>
      <PlanComparison />
      <AppText variant="secondary" color={colors.textMuted}>
        {hasBonus
          ? 'Need more programs? Tell us. Feedback doesn’t add programs.'
          : `Need more programs? Tell us. Your first feedback adds ${formatBytes(FEEDBACK_BONUS_BYTES)} of storage, but no programs.`}
      </AppText>
    </Sheet>
  );
}
