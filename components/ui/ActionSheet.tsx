import { useRef, type ReactElement } from 'react';

import { ListGroup, ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type SheetAction = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDestructive' | 'isDisabled'> & {
  onPress: () => void;
};

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu. The chosen action runs after the sheet is dismissed, so it may open a picker or another sheet. */
export function ActionSheet({ isVisible, title, actions, onClose }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    onClose();
  }

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onDismissed={runChosenAction}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} trailing={null} onPress={() => chooseAction(action)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
