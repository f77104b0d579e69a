import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { TextField } from '@/components/ui/TextField';
import { CATEGORY_STYLES } from '@/constants/categoryStyles';
import { colors, spacing } from '@/constants/theme';
import { findElementByName, isElementNameTaken } from '@/domain/elements/customElements';
import type { CustomElementFields, SkatingElement } from '@/domain/elements/element';
import { convertCustomElement } from '@/domain/elements/resolveElement';
import { MAX_ELEMENT_CODE_LENGTH, MAX_NAME_LENGTH } from '@/domain/limits';
import { nameSchema } from '@/domain/records/fields';
import { elementCategorySchema } from '@/domain/records/log';
import { useSession } from '@/hooks/session/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { PickerPageActions } from './PickerPageActions';

/** Without an `id`, the form creates the element. */
export type CustomElementDraft = Omit<CustomElementFields, 'id'> & { id?: string };

interface CustomElementFormProps {
  draft: CustomElementDraft;
  /** The user typed in a field. */
  onEdit: () => void;
  onCreated: (element: SkatingElement) => void;
  /** The form was left, or its existing element was saved or deleted. */
  onDone: () => void;
}

export function CustomElementForm({ draft, onEdit, onCreated, onDone }: CustomElementFormProps): ReactElement {
  const { accountId, log, createRecord, updateRecord } = useSession();
  const [name, setName] = useState(draft.name);
  const [code, setCode] = useState(draft.code);
  const [category, setCategory] = useState(draft.category);
  const [nameError, setNameError] = useState<string | null>(null);

  const saving = useAsyncAction(async () => {
    const parsedName = nameSchema.safeParse(name);
    if (!parsedName.success) return setNameError(parsedName.error.issues[0]?.message ?? null);
    const otherElements = [...log.getState().elements.values()].filter((element) => element.id !== draft.id);
    const activeElements = otherElements.filter((element) => !element.isArchived);
    if (isElementNameTaken(name, activeElements)) return setNameError('There is already an element with this name.');

    const fields = { name: parsedName.data, code: code.trim(), category, isArchived: false };
    if (draft.id !== undefined) return updateRecord('elements', draft.id, fields).then(onDone);

    // Adding a deleted element again restores it, so that new attempts join the earlier ones.
    const archivedElement = findElementByName(name, otherElements);
    if (archivedElement) await updateRecord('elements', archivedElement.id, fields);
    const { id } = archivedElement ?? (await createRecord('elements', { ...fields, accountId, isCustom: true }));
    onCreated(convertCustomElement({ ...fields, id }));
  });
  const deleting = useAsyncAction((id: string) => updateRecord('elements', id, { isArchived: true }).then(onDone));

  function changeName(text: string): void {
    setName(text);
    setNameError(null);
    onEdit();
  }

  function changeCode(text: string): void {
    setCode(text);
    onEdit();
  }

  const { id } = draft;
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <TextField
          label="Name"
          value={name}
          autoFocus={draft.name === ''}
          maxLength={MAX_NAME_LENGTH}
          errorMessage={nameError}
          onChangeText={changeName}
        />
        <TextField
          label="Short code (optional)"
          value={code}
          placeholder="Shown on the timeline"
          maxLength={MAX_ELEMENT_CODE_LENGTH}
          autoCorrect={false}
          onChangeText={changeCode}
        />
        <View>
          <AppText variant="label" color={colors.textSecondary}>
            Category
          </AppText>
          <ChipGroup layout="wrap">
            {elementCategorySchema.options.map((option) => (
              <Chip
                key={option}
                label={CATEGORY_STYLES[option].singularLabel}
                icon={CATEGORY_STYLES[option].icon}
                iconColor={CATEGORY_STYLES[option].color}
                isSelected={option === category}
                onPress={() => setCategory(option)}
              />
            ))}
          </ChipGroup>
        </View>
        <ErrorText message={saving.errorMessage ?? deleting.errorMessage} />
        {id !== undefined && (
          <>
            <Button label="Delete element" variant="destructive" icon="trash" onPress={() => deleting.run(id)} />
            <AppText variant="secondary" color={colors.textMuted} isCentered>
              It leaves this list. Its attempts keep their label and stay in Progress.
            </AppText>
          </>
        )}
      </ScrollView>
      <PickerPageActions
        submitLabel={id === undefined ? 'Add element' : 'Save element'}
        hasChanges={name !== draft.name || code !== draft.code}
        onSubmit={saving.run}
        onBack={onDone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
