import { useState, type ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { SkatingElement } from '@/domain/elements/element';

import { CombinationBuilder } from './CombinationBuilder';
import { CustomElementForm, type CustomElementDraft } from './CustomElementForm';
import { ElementBrowser, type ElementBrowserProps } from './ElementBrowser';

type Page =
  { kind: 'browser' } | { kind: 'combination' } | { kind: 'custom'; draft: CustomElementDraft; hasChanges: boolean };

const BROWSER_PAGE: Page = { kind: 'browser' };

interface ElementPickerSheetProps extends Omit<ElementBrowserProps, 'onBuildCombination' | 'onEditCustomElement'> {
  isVisible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
  onDismissed?: () => void;
}

function getTitle(page: Page): string {
  if (page.kind === 'browser') return 'Choose an element';
  if (page.kind === 'combination') return 'Build a combination';
  return page.draft.id === undefined ? 'New custom element' : 'Edit element';
}

export function ElementPickerSheet({
  isVisible,
  onClose,
  onDismissed,
  onSelect,
  ...browserProps
}: ElementPickerSheetProps): ReactElement {
  const [page, setPage] = useState(BROWSER_PAGE);
  const showBrowser = (): void => setPage(BROWSER_PAGE);

  function selectElement(element: SkatingElement): void {
    onSelect(element);
    onClose();
  }

  function handleDismissed(): void {
    showBrowser();
    onDismissed?.();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={getTitle(page)}
      layout="fill"
      hasChanges={page.kind === 'custom' && page.hasChanges}
      onClose={onClose}
      onDismissed={handleDismissed}
    >
      {page.kind === 'browser' && (
        <ElementBrowser
          {...browserProps}
          onSelect={selectElement}
          onBuildCombination={() => setPage({ kind: 'combination' })}
          onEditCustomElement={(draft) => setPage({ kind: 'custom', draft, hasChanges: false })}
        />
      )}
      {page.kind === 'combination' && <CombinationBuilder onSelect={selectElement} onCancel={showBrowser} />}
      {page.kind === 'custom' && (
        <CustomElementForm
          draft={page.draft}
          onEdit={() => setPage({ ...page, hasChanges: true })}
          onCreated={selectElement}
          onDone={showBrowser}
        />
      )}
    </Sheet>
  );
}
