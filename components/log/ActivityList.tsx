import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { useBottomInset } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import type { Activity } from '@/domain/records/log';
import { useToday } from '@/hooks/useToday';
import { buildLogItems, type LogItem } from '@/lib/activities/logItems';

import { ActivityMenu } from './ActivityMenu';
import { ActivityRow } from './ActivityRow';
import { ADD_BUTTON_SIZE } from './AddButton';
import { DayHeader } from './DayHeader';

/** FlashList's default would keep a new session out of sight above the first visible row. */
const SCROLL_ANCHORING = { disabled: true };

/** About one row. A change of skater renders every mounted row again, so few are mounted off screen. */
const DRAW_DISTANCE = 125;

interface ActivityListProps {
  skaterId: string;
  activities: readonly Activity[];
  header: ReactElement;
}

export function ActivityList({ skaterId, activities, header }: ActivityListProps): ReactElement {
  const list = useRef<FlashListRef<LogItem>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [skaterId]);
  const paddingBottom = useBottomInset() + ADD_BUTTON_SIZE + spacing.xl;
  const today = useToday();
  const items = useMemo(() => buildLogItems(activities), [activities]);
  const [menu, setMenu] = useState<{ activity: Activity; isVisible: boolean } | null>(null);
  const openMenu = useCallback((activity: Activity) => setMenu({ activity, isVisible: true }), []);

  const renderItem = useCallback(
    ({ item }: { item: LogItem }) => {
      switch (item.type) {
        case 'month':
          return <SectionHeader title={formatDate(item.date, 'MMMM yyyy')} />;
        case 'day':
          return <DayHeader date={item.date} today={today} activityIds={item.activityIds} />;
        case 'activity':
          return <ActivityRow activity={item.activity} onOpenMenu={openMenu} />;
      }
    },
    [openMenu, today],
  );

  return (
    <>
      <FlashList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom }}
      />
      {menu && <ActivityMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </>
  );
}
