import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { getToday } from '@/domain/calendarDates';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';
import type { Activity } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { showToast } from '@/hooks/useToast';
import { DEFAULT_ACTIVITY_TITLE } from '@/lib/activities/activityText';
import { selectSkaters } from '@/lib/log/selectors';

import { FormSheet } from './FormSheet';

type ActivityChanges = Partial<Pick<Activity, 'title' | 'date' | 'skaterId' | 'notes'>>;

interface ActivityEditorSheetProps {
  activity: Activity;
  shouldFocusNotes?: boolean;
  onClose: () => void;
}

export function ActivityEditorSheet({ activity, shouldFocusNotes, onClose }: ActivityEditorSheetProps): ReactElement {
  const { updateRecord } = useSession();
  const skaters = useLog(selectSkaters);
  // Only the touched fields are saved, so an edit that arrives from another device meanwhile is kept.
  const [changes, setChanges] = useState<ActivityChanges>({});
  const values = { ...activity, ...changes };
  const addChanges = (newChanges: ActivityChanges): void => setChanges({ ...changes, ...newChanges });

  async function saveActivity(): Promise<void> {
    const newSkater = skaters.find(({ id }) => id === changes.skaterId && id !== activity.skaterId);
    await updateRecord('activities', activity.id, {
      ...changes,
      title: changes.title?.trim(),
      notes: changes.notes?.trim(),
    });
    onClose();
    if (newSkater) showToast({ message: `Moved to ${newSkater.name}’s log` });
  }

  return (
    <FormSheet
      title="Edit session"
      hasChanges={Object.keys(changes).length > 0}
      onSave={saveActivity}
      onClose={onClose}
    >
      <TextField
        label="Title"
        value={values.title}
        placeholder={DEFAULT_ACTIVITY_TITLE}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={(title) => addChanges({ title })}
      />
      <TextField
        label="Notes"
        value={values.notes}
        placeholder="What went well, and what to work on"
        multiline
        autoFocus={shouldFocusNotes}
        maxLength={MAX_NOTES_LENGTH}
        onChangeText={(notes) => addChanges({ notes })}
      />
      <DateField label="Date" value={values.date} maxDate={getToday()} onChange={(date) => addChanges({ date })} />
      {skaters.length > 1 && (
        <View>
          <AppText variant="label" color={colors.textSecondary}>
            Skater
          </AppText>
          <ChipGroup layout="wrap">
            {skaters.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === values.skaterId}
                onPress={() => addChanges({ skaterId: id })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </FormSheet>
  );
}
