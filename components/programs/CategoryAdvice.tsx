import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors, spacing } from '@/constants/theme';
import type { PlannedContent } from '@/domain/ppc/sheet';
import { isuCategorySchema, type Program } from '@/domain/records/programs';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/hooks/useToast';
import { formatTime } from '@/lib/playback/timeText';
import { ISU_CATEGORY_LABELS } from '@/lib/programs/sheetText';

/** Chooses the optional ISU category and lists the advice for it. */
export function CategoryAdvice({ program, content }: { program: Program; content: PlannedContent }): ReactElement {
  const { updateRecord } = useSession();
  const halfTimeText = `The second-half bonus starts ${formatTime(content.halfTimeMs, 0)} into the program`;

  return (
    <>
      <SectionHeader title={`Check against the ISU’s ${content.seasonName} rules`} />
      <ChipGroup layout="wrap">
        {[null, ...isuCategorySchema.options].map((category) => (
          <Chip
            key={category ?? 'none'}
            label={category ? ISU_CATEGORY_LABELS[category] : 'No category'}
            isSelected={category === program.category}
            onPress={() => updateRecord('programs', program.id, { category }).catch(showErrorToast)}
          />
        ))}
      </ChipGroup>
      {content.advice.length > 0 && (
        <Card>
          {content.advice.map(({ message }, index) => (
            <View key={index} style={styles.advice}>
              <Icon name="bulb" size={18} color={colors.accent} />
              <AppText variant="secondary" style={styles.message}>
                {message}
              </AppText>
            </View>
          ))}
        </Card>
      )}
      {program.category && content.advice.length + content.warnings.length === 0 && (
        <Notice tone="success" message="The element counts and repeats fit this category." />
      )}
      <AppText variant="secondary" color={colors.textMuted}>
        {program.category
          ? `${halfTimeText}. This is advice only; confirm the rules with your coach or federation.`
          : `${halfTimeText}, as for seniors. Novice and national levels have rules of their own.`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  advice: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
