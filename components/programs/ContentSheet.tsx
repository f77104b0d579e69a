import { Fragment, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, MAX_FONT_SCALE } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { ListGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { CountTile, StatTile, StatTileRow } from '@/components/ui/StatTile';
import { colors, spacing } from '@/constants/theme';
import { formatPoints } from '@/domain/ppc/baseValue';
import type { PlannedContent } from '@/domain/ppc/sheet';
import { describeValue, groupEntries, type SheetLayout, type SheetLine } from '@/lib/programs/sheetText';

import { ElementLine } from './ElementLine';

/** Fits "100.00" at the default text size. */
const MIN_VALUE_TILE_WIDTH = 112;

interface ContentSheetProps {
  title: string;
  subtitle: string;
  content: PlannedContent;
  layout: SheetLayout;
  ref: Ref<View>;
}

/** The part of the PPC screen that is shared as a picture, so it has its own heading, margins and background. */
export function ContentSheet({ title, subtitle, content, layout, ref }: ContentSheetProps): ReactElement {
  const valueTileWidth = MIN_VALUE_TILE_WIDTH * Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  return (
    <View ref={ref} collapsable={false} style={styles.sheet}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="secondary" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        </View>
        <BrandMark size={28} />
      </View>
      <StatTileRow>
        <CountTile noun="Jump" count={content.jumpCount} />
        <CountTile noun="Spin" count={content.spinCount} />
        <View style={[styles.wideTile, { minWidth: valueTileWidth }]}>
          <StatTile label="Base value" value={formatPoints(content.totalBaseValue)} color={colors.accent} />
        </View>
      </StatTileRow>
      {content.warnings.map(({ message }) => (
        <Notice key={message} tone="warning" title="Repeated jump" message={message} />
      ))}
      {groupEntries(content.entries, layout).map((group) => (
        <Fragment key={group.title}>
          <SectionHeader title={group.title} />
          <ListGroup>
            {group.lines.map((line) => (
              <EntryLine key={line.entry.id} line={line} hasValue={layout === 'category'} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <AppText variant="secondary" color={colors.textMuted} isCentered style={styles.season}>
        ISU base values for the {content.seasonName} season
      </AppText>
    </View>
  );
}

function EntryLine({ line, hasValue }: { line: SheetLine; hasValue: boolean }): ReactElement {
  const { entry, position, code } = line;
  const valueText = hasValue && entry.baseValue !== null ? formatPoints(entry.baseValue) : undefined;

  return (
    <ElementLine
      position={position}
      element={{ ...entry.element, code, category: entry.category }}
      title={entry.element.name}
      detail={hasValue ? describeValue(entry) : ''}
      trailingLabel={valueText && `${valueText} points`}
      trailing={
        valueText && (
          <AppText variant="bodyStrong" color={colors.accent} isTabular>
            {valueText}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: spacing.sm,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  titles: { flex: 1, gap: 2 },
  wideTile: { flex: 1, flexDirection: 'row' },
  season: { marginTop: spacing.xs },
});
