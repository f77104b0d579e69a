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

import { BaseValue } from './BaseValue';

export function ProgramCard({ program, onPress }: { program: Program; onPress: () => void }): ReactElement {
  const content = usePlannedContent(program);
  const rehearsalCount = useLog((log) => selectRehearsalsOfProgram(log, program.id).length);
  const typeLabel = PROGRAM_TYPE_LABELS[program.type];
  const summary = `${describeCounts(content)} · ${formatCount(rehearsalCount, 'rehearsal')}`;

  return (
    <Touchable
      accessibilityLabel={`${program.name}, ${typeLabel}, base value ${formatPoints(content.totalBaseValue)}`}
      accessibilityHint={summary}
      onPress={() => onPress()}
    >
      <Card style={styles.card}>
        <MediaThumbnail media={{ id: program.referenceMediaId, kind: 'video' }} style={styles.picture} />
        <View style={styles.body}>
          <View style={styles.heading}>
            <View style={styles.titles}>
              <AppText variant="label" color={colors.textSecondary}>
                {typeLabel}
              </AppText>
              <AppText variant="title" numberOfLines={2}>
                {program.name}
              </AppText>
            </View>
            <BaseValue hundredths={content.totalBaseValue} />
          </View>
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
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
