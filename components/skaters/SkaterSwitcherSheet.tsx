import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useLog } from '@/hooks/session/useLog';
import { useSetting } from '@/hooks/session/useSetting';
import { useAddSkater } from '@/hooks/skaters/useAddSkater';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { selectSkaters } from '@/lib/log/selectors';

import { SkaterEditor } from './SkaterEditor';
import { SkaterNameForm } from './SkaterNameForm';
import { SkaterRow } from './SkaterRow';

type SheetPage = ({ name: 'list' } | { name: 'add' } | { name: 'edit'; skaterId: string }) & { hasChanges?: boolean };

const LIST_PAGE: SheetPage = { name: 'list' };

interface SkaterSwitcherSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SkaterSwitcherSheet({ isVisible, onClose }: SkaterSwitcherSheetProps): ReactElement {
  const skaters = useLog(selectSkaters);
  const selectedSkater = useSelectedSkater();
  const [, setSelectedSkaterId] = useSetting('selectedSkaterId');
  const addSkater = useAddSkater();
  const [page, setPage] = useState(LIST_PAGE);
  const showList = (): void => setPage(LIST_PAGE);
  const recordEdit = (): void => setPage({ ...page, hasChanges: true });
  const sheetProps = { isVisible, hasChanges: page.hasChanges, onClose, onDismissed: showList };

  if (page.name === 'add') {
    return (
      <Sheet {...sheetProps} title="New skater">
        <SkaterNameForm
          submitLabel="Add skater"
          onEdit={recordEdit}
          onSubmit={(name) => addSkater(name).then(onClose)}
        />
        <Button label="Cancel" variant="plain" shape="pill" onPress={showList} />
      </Sheet>
    );
  }

  const editedSkater = page.name === 'edit' ? skaters.find((skater) => skater.id === page.skaterId) : undefined;
  if (editedSkater) {
    return (
      <Sheet {...sheetProps} title="Edit skater">
        <SkaterEditor skater={editedSkater} onEdit={recordEdit} onDone={showList} />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      title="Skaters"
      footer={<Button label="New skater" variant="secondary" icon="add" onPress={() => setPage({ name: 'add' })} />}
    >
      {skaters.map((skater) => (
        <SkaterRow
          key={skater.id}
          skater={skater}
          isSelected={skater.id === selectedSkater.id}
          onSelect={() => {
            setSelectedSkaterId(skater.id);
            onClose();
          }}
          onEdit={() => setPage({ name: 'edit', skaterId: skater.id })}
        />
      ))}
    </Sheet>
  );
}
