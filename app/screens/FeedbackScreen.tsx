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
import type { ResponseOf } from '@/domain/api/callables';
import { formatBytes, formatCount } from '@/domain/formatting';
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

function describeMissingLength(text: string): string | undefined {
  const missingCount = MIN_FEEDBACK_LENGTH - text.trim().length;
  if (text === '' || missingCount <= 0) return undefined;
  return `${formatCount(missingCount, 'more character')} for the extra ${BONUS_TEXT}.`;
}

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>): ReactElement {
  const { callFunction, createId } = useServices();
  const isOnline = useIsOnline();
  const hasBonus = useLog((log) => log.account?.feedbackBonusGranted);
  const { draft, saveDraft, clearDraft } = useDraft('feedback', feedbackDraftSchema);
  const [response, setResponse] = useState<ResponseOf<typeof grantFeedbackBonusContract> | null>(null);
  const { feedbackId = '', text = '' } = draft ?? {};

  const sendFeedback = useAsyncAction(async () => {
    const request = { feedbackId, text: parseInput(feedbackTextSchema, text) };
    setResponse(await callFunction(grantFeedbackBonusContract, request));
    clearDraft();
  });

  const header = <ScreenHeader title="Feedback" onBack={navigation.goBack} />;
  if (response) {
    const isBonusAvailable = !response.account.feedbackBonusGranted;
    const messageWithoutBonus = isBonusAvailable
      ? `We got it. The extra ${BONUS_TEXT} needs ${MIN_FEEDBACK_LENGTH} characters or more.`
      : 'Your feedback is with us.';
    return (
      <Screen header={header} footer={<Button label="Done" variant="secondary" onPress={navigation.goBack} />}>
        <EmptyState
          icon={response.isBonusGranted ? 'gift' : 'heart'}
          title="Thank you!"
          message={response.isBonusGranted ? `We've added ${BONUS_TEXT} to your storage.` : messageWithoutBonus}
        >
          <StorageMeter />
          {isBonusAvailable && <Button label="Write more" onPress={() => setResponse(null)} />}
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
      <TextField
        label="Your feedback"
        placeholder="What works? What gets in your way?"
        multiline
        autoFocus
        // A successful send clears the draft, which would lose text that was typed meanwhile.
        readOnly={sendFeedback.isRunning}
        value={text}
        hint={hasBonus ? undefined : describeMissingLength(text)}
        onChangeText={(newText) => {
          saveDraft({ feedbackId: createId(), text: newText });
          sendFeedback.clearError();
        }}
        errorMessage={sendFeedback.errorMessage}
      />
      {!isOnline && <OfflineNote message="Write now and send later. Your text is kept." />}
      {!hasBonus && (
        <Notice
          icon="gift"
          title={`Get ${BONUS_TEXT} more storage`}
          message={`Your first feedback of ${MIN_FEEDBACK_LENGTH} characters or more adds it for good.`}
        />
      )}
    </Screen>
  );
}
