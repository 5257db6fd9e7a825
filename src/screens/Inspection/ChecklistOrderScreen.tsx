import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ListRow, Row, RowGroup, Screen } from '../../components';
import { QueryScreen } from '../../components/data';
import { DiscardGuard } from '../../forms';
import { useSubmit } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import {
  useListChecklistItemsQuery,
  useReorderChecklistMutation,
  type ChecklistItem,
} from '../../services/api/generated';
import { groupBySection } from './inspectionRows';

interface MoveButtonsProps<Element> {
  name: string;
  elements: Element[];
  index: number;
  onChange(elements: Element[]): void;
}

/** Moves the element at `index` one position up or down. */
function MoveButtons<Element>({
  name,
  elements,
  index,
  onChange,
}: MoveButtonsProps<Element>): ReactElement {
  const { t } = useTranslation();
  function moveElement(offset: number): void {
    const result = [...elements];
    result.splice(index + offset, 0, ...result.splice(index, 1));
    onChange(result);
  }
  return (
    <Row gap="none">
      <IconButton
        variant="muted"
        icon="arrow-up"
        label={t('inspection.checklist.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => moveElement(-1)}
      />
      <IconButton
        variant="muted"
        icon="arrow-down"
        label={t('inspection.checklist.moveDown', { name })}
        isDisabled={index === elements.length - 1}
        onPress={() => moveElement(1)}
      />
    </Row>
  );
}

function ChecklistOrderForm({ initialItems }: { initialItems: ChecklistItem[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [reorderChecklist] = useReorderChecklistMutation();
  const [initialSections] = useState(() => groupBySection(initialItems));
  const [sections, setSections] = useState(initialSections);
  const { submit, isSubmitting } = useSubmit(
    async () => {
      const itemIds = sections.flatMap(([, items]) => items.map(item => item.id));
      await reorderChecklist({ checklistOrder: { item_ids: itemIds } }).unwrap();
      navigation.goBack();
    },
    { successMessage: t('common.states.saved') },
  );

  const setSectionItems = (title: string, items: ChecklistItem[]): void =>
    setSections(sections.map(section => (section[0] === title ? [title, items] : section)));

  return (
    <Screen
      title={t('inspection.checklist.reorder')}
      subtitle={t('inspection.checklist.title')}
      footer={<Button label={t('common.actions.save')} isLoading={isSubmitting} onPress={submit} />}
    >
      {sections.map(([title, items], sectionIndex) => (
        <RowGroup key={title}>
          <ListRow
            icon="layers-outline"
            tone="accent"
            title={title}
            titleTone="accent"
            action={
              <MoveButtons
                name={title}
                elements={sections}
                index={sectionIndex}
                onChange={setSections}
              />
            }
          />
          {items.map((item, index) => (
            <ListRow
              key={item.id}
              title={getLocalizedName(item)}
              action={
                <MoveButtons
                  name={getLocalizedName(item)}
                  elements={items}
                  index={index}
                  onChange={movedItems => setSectionItems(title, movedItems)}
                />
              }
            />
          ))}
        </RowGroup>
      ))}
      <DiscardGuard isDirty={sections !== initialSections && !isSubmitting} />
    </Screen>
  );
}

export function ChecklistOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListChecklistItemsQuery();
  return (
    <QueryScreen requiresFreshData title={t('inspection.checklist.reorder')} query={query}>
      {({ items }) => <ChecklistOrderForm initialItems={items} />}
    </QueryScreen>
  );
}
