import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { StorageMeter } from '@/components/storage/StorageMeter';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice, OfflineNote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { feedbackTextSchema, grantFeedbackBonusContract } from '@/domain/api/account';
import { formatBytes } from '@/domain/formatting';
import { FEEDBACK_BONUS_BYTES, MIN_FEEDBACK_LENGTH } from '@/domain/limits';
import { parseInput } from '@/domain/parseInput';
import { useDraft } from '@/hooks/session/useDraft';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/lib/navigation/routes';

/** The id changes with the text, so that a retry of the same text is stored once. */
const feedbackDraftSchema = z.object({ feedbackId: z.string(), text: z.string() });

const BONUS_TEXT = formatBytes(FEEDBACK_BONUS_BYTES);

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>): ReactElement {
  const { callFunction, createId } = useServices();
  const isOnline = useIsOnline();
  const hasBonus = useLog((log) => log.account?.feedbackBonusGranted);
  const { draft, saveDraft, clearDraft } = useDraft('feedback', feedbackDraftSchema);
  const [receipt, setReceipt] = useState<{ isBonusGranted: boolean } | null>(null);
  const { feedbackId = '', text = '' } = draft ?? {};

  const sendFeedback = useAsyncAction(async () => {
    const request = { feedbackId, text: parseInput(feedbackTextSchema, text) };
    setReceipt(await callFunction(grantFeedbackBonusContract, request));
    clearDraft();
  });

  const header = <ScreenHeader title="Feedback" onBack={navigation.goBack} />;
  if (receipt) {
    return (
      <Screen header={header} footer={<Button label="Done" variant="secondary" onPress={navigation.goBack} />}>
        <EmptyState
          icon={receipt.isBonusGranted ? 'gift' : 'heart'}
          title="Thank you!"
          message={receipt.isBonusGranted ? `We've added ${BONUS_TEXT} to your storage.` : 'Your feedback is with us.'}
        >
          <StorageMeter />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Send feedback"
          isDisabled={!isOnline}
          isBusy={sendFeedback.isRunning}
          onPress={sendFeedback.run}
        />
      }
    >
      {!isOnline && <OfflineNote message="Write now and send later. Your text is kept." />}
      {!hasBonus && (
        <Notice
          icon="gift"
          title={`Get ${BONUS_TEXT} more storage`}
          message={`Your first feedback of ${MIN_FEEDBACK_LENGTH} characters or more adds it for good.`}
        />
      )}
      <TextField
        label="Your feedback"
        placeholder="What works at the rink? What gets in your way?"
        multiline
        value={text}
        onChangeText={(newText) => {
          saveDraft({ feedbackId: createId(), text: newText });
          sendFeedback.clearError();
        }}
        errorMessage={sendFeedback.errorMessage}
      />
    </Screen>
  );
}
