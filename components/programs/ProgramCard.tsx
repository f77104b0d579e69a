import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementBadge } from '@/components/elements/ElementBadge';
import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import { formatPoints } from '@/domain/ppc/baseValue';
import type { Program } from '@/domain/records/programs';
import { usePlannedContent } from '@/hooks/programs/usePlannedContent';
import { useLog } from '@/hooks/session/useLog';
import { selectRehearsalsOfProgram } from '@/lib/log/selectors';
import { describeCounts, PROGRAM_TYPE_LABELS } from '@/lib/programs/sheetText';

import { BaseValueRow } from './BaseValueRow';

export function ProgramCard({ program, onPress }: { program: Program; onPress: () => void }): ReactElement {
  const content = usePlannedContent(program);
  const reference = useLog((log) => log.media.get(program.referenceMediaId));
  const rehearsalCount = useLog((log) => selectRehearsalsOfProgram(log, program.id).length);
  const typeLabel = PROGRAM_TYPE_LABELS[program.type];
  const summary = `${describeCounts(content)} · ${formatCount(rehearsalCount, 'rehearsal')}`;

  return (
    <Touchable
      accessibilityLabel={`${program.name}, ${typeLabel}, base value ${formatPoints(content.totalBaseValue)}`}
      aria-valuetext={summary}
      onPress={() => onPress()}
    >
      <Card style={styles.card}>
        {reference && <MediaThumbnail media={reference} style={styles.picture} />}
        <View style={styles.body}>
          <BaseValueRow hundredths={content.totalBaseValue}>
            <AppText variant="label" color={colors.textSecondary}>
              {typeLabel}
            </AppText>
            <AppText variant="title" numberOfLines={3}>
              {program.name}
            </AppText>
          </BaseValueRow>
          {content.entries.length > 0 && (
            <View style={styles.badges}>
              {content.entries.map(({ id, element }) => (
                <ElementBadge key={id} element={element} size="small" />
              ))}
            </View>
          )}
          <AppText variant="secondary" color={colors.textMuted}>
            {summary}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  picture: { aspectRatio: 16 / 9, maxHeight: 260, width: '100%', borderRadius: 0 },
  body: { gap: spacing.md, padding: spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
