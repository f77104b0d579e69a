import { formatDate } from '@/domain/calendarDates';
import type { Media } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';

/** Returns whose video `media` is and its session's date, as display text. */
export function useMediaCaption(media: Media): { skaterName: string; dateText: string } {
  const activity = useLog((log) => log.activities.get(media.activityId));
  const skaterName = useLog((log) => log.skaterProfiles.get(activity?.skaterId ?? '')?.name ?? '');
  return { skaterName, dateText: activity ? formatDate(activity.date) : '' };
}
