import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import type { Activity, Media, SkaterProfile } from '@/domain/records/log';
import type { Program } from '@/domain/records/programs';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast, showToast } from '@/hooks/useToast';
import type { LogCollections } from '@/lib/log/logState';
import { selectActivitiesOfSkater, selectRehearsalsOfProgram, selectSkaters } from '@/lib/log/selectors';

function findProgramOfMedia(log: LogCollections, mediaId: string): Program | undefined {
  return [...log.programs.values()].find(
    ({ id, referenceMediaId }) =>
      referenceMediaId === mediaId ||
      selectRehearsalsOfProgram(log, id).some((rehearsal) => rehearsal.mediaId === mediaId),
  );
}

/** Moves `media` out of `activity`, into another skater's session of the same date. A program's video cannot move. */
export function MoveMediaRow({ media, activity }: { media: Media; activity: Activity }): ReactElement {
  const { log, createRecord, updateRecord } = useSession();
  const otherSkaters = useLog(selectSkaters).filter(({ id }) => id !== activity.skaterId);
  const program = useLog((state) => findProgramOfMedia(state, media.id));
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  async function moveMedia({ id: skaterId, name }: SkaterProfile): Promise<void> {
    const { date, title } = activity;
    const targetActivity =
      selectActivitiesOfSkater(log.getState(), skaterId).find((candidate) => candidate.date === date) ??
      (await createRecord('activities', { skaterId, date, title, notes: '' }));
    await updateRecord('media', media.id, { activityId: targetActivity.id });
    showToast({ message: `Moved to ${name}’s log` });
  }

  return (
    <>
      <ListRow
        title="Move to another skater"
        subtitle={program && `It belongs to the program “${program.name}”`}
        icon="people"
        isDisabled={program !== undefined}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={`Move this ${media.kind} to…`}
        actions={otherSkaters.map((skater) => ({
          title: skater.name,
          icon: 'person',
          onPress: () => void moveMedia(skater).catch(showErrorToast),
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
