import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { colors, spacing } from '@/constants/theme';
import { getMessageForCode } from '@/domain/errors';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/hooks/useToast';
import { describeDiscard, describeEdit, findTypedText } from '@/lib/sync/describeEdit';
import type { OutboxEntry } from '@/lib/sync/outbox';

import { IssueActions } from './IssueActions';

export function RefusedEditCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { retryEdit, discardEdit } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = describeEdit(entry.edit);
  const typedText = findTypedText(entry.edit);

  function confirmDiscard(): void {
    setIsConfirming(false);
    discardEdit(entry).catch(showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{title}</AppText>
      {typedText !== undefined && (
        <AppText selectable color={colors.textSecondary}>
          “{typedText}”
        </AppText>
      )}
      <IssueActions reason={getMessageForCode(entry.refusalCode ?? 'internal')}>
        <Button
          label="Retry"
          accessibilityLabel={`Retry: ${title}`}
          icon="refresh"
          variant="accent"
          shape="pill"
          onPress={() => void retryEdit(entry).catch(showErrorToast)}
        />
        <Button
          label="Discard"
          accessibilityLabel={`Discard: ${title}`}
          variant="destructive"
          shape="pill"
          onPress={() => setIsConfirming(true)}
        />
      </IssueActions>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard this change?"
        message={describeDiscard(entry.edit)}
        confirmLabel="Discard change"
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
