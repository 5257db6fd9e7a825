import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  EmptyState,
  IconButton,
  ListRow,
  ListSkeleton,
  RowGroup,
  Screen,
  Section,
  useRecordDisclosure,
  type Action,
  type HeaderAction,
} from '../../components';
import { ConfirmWriteSheet, QueryView } from '../../components/data';
import { getLocalizedName } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import {
  useDeleteChecklistItemMutation,
  useListChecklistItemsQuery,
  type ChecklistItem,
} from '../../services/api/generated';
import { ChecklistItemSheet } from './ChecklistItemSheet';
import { groupBySection } from './inspectionRows';

export function ChecklistSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListChecklistItemsQuery();
  const editor = useRecordDisclosure<Partial<ChecklistItem>>();
  const removalSheet = useRecordDisclosure<ChecklistItem>();
  const [deleteItem] = useDeleteChecklistItemMutation();
  const count = query.currentData?.items.length;
  const removedItem = removalSheet.record;
  const addAction: Action = {
    icon: 'add',
    label: t('inspection.checklist.add'),
    onPress: () => editor.open({}),
  };

  const reorderAction: HeaderAction = {
    icon: 'swap-vertical',
    label: t('inspection.checklist.reorder'),
    onPress: () => navigation.navigate('ChecklistOrder'),
  };

  function renderSection([title, items]: [string, ChecklistItem[]]): ReactElement {
    const sectionAction = {
      label: t('common.actions.add'),
      accessibilityLabel: t('inspection.checklist.addToSection', { section: title }),
      onPress: () => editor.open({ section: items[0]?.section, section_ar: items[0]?.section_ar }),
    };
    return (
      <Section key={title} title={title} action={sectionAction}>
        <RowGroup>
          {items.map(item => {
            const name = getLocalizedName(item);
            return (
              <ListRow
                key={item.id}
                title={name}
                onPress={() => editor.open(item)}
                action={
                  <IconButton
                    icon="trash-outline"
                    label={t('inspection.checklist.remove', { name })}
                    onPress={() => removalSheet.open(item)}
                  />
                }
              />
            );
          })}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Screen
      title={t('inspection.checklist.title')}
      subtitle={count ? t('inspection.checklist.itemCount', { count }) : undefined}
      actions={count ? [reorderAction] : undefined}
      floatingAction={count ? addAction : undefined}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ListSkeleton variant="rows" />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="clipboard-outline"
              title={t('inspection.checklist.emptyTitle')}
              message={t('inspection.checklist.emptyMessage')}
              action={addAction}
            />
          ) : (
            <>
              <AppText tone="secondary">{t('inspection.checklist.intro')}</AppText>
              {groupBySection(items).map(renderSection)}
            </>
          )
        }
      </QueryView>
      {editor.record && <ChecklistItemSheet {...editor.sheetProps} item={editor.record} />}
      {removedItem && (
        <ConfirmWriteSheet
          {...removalSheet.sheetProps}
          isDestructive
          title={t('inspection.checklist.removeTitle', { name: getLocalizedName(removedItem) })}
          message={t('inspection.checklist.removeMessage')}
          confirmLabel={t('common.actions.remove')}
          onConfirm={() => deleteItem({ id: removedItem.id }).unwrap()}
        />
      )}
    </Screen>
  );
}
