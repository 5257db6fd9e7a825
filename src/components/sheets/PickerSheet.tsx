import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants';
import { normalizeSearchText } from '../../utils';
import { Button, type Action } from '../controls/Button';
import type { Option } from '../controls/Option';
import { SearchField, type SearchFieldProps } from '../controls/SearchField';
import { RowGroup } from '../display/Card';
import { ListRow } from '../display/ListRow';
import { EmptyState, NoResultsState } from '../feedback/EmptyState';
import { ListSkeleton } from '../feedback/Skeleton';
import { List, type ListProps } from '../screen/List';
import { ContentBottomPaddingContext } from '../screen/screenContexts';
import type { ModalProps } from './RootModal';
import { Sheet } from './Sheet';

export interface PickerOption<Value extends string = string> extends Option<Value> {
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export interface PickerSheetProps<Value extends string>
  extends ModalProps, Pick<ListProps<unknown>, 'onEndReached' | 'isLoadingMore' | 'empty'> {
  title: string;
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  /** The sheet calls `onClose` first. */
  onSelect: (value: Value) => void;
  /** A search that the owner runs, on the server. Without it, a long list filters itself. */
  search?: SearchFieldProps;
  isLoading?: boolean;
  /** A button under the list, such as "Add customer". */
  action?: Action;
}

const MAX_UNSEARCHED_COUNT = 8;

function filterOptions<Value extends string>(
  options: readonly PickerOption<Value>[],
  query: string,
): PickerOption<Value>[] {
  const normalizedQuery = normalizeSearchText(query);
  return options.filter(({ label, description }) =>
    normalizeSearchText([label, description].join(' ')).includes(normalizedQuery),
  );
}

export function PickerSheet<Value extends string>({
  options,
  value,
  onSelect,
  search,
  isLoading,
  action,
  empty,
  onEndReached,
  isLoadingMore,
  ...sheetProps
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [localQuery, setLocalQuery] = useState('');
  useEffect(() => setLocalQuery(''), [sheetProps.isVisible]);

  const query = search?.value ?? localQuery;
  const footer = action && <Button {...action} variant="tinted" />;

  const renderOption = (option: PickerOption<Value>): ReactElement => (
    <ListRow
      key={option.value}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      tone={option.tone}
      leading={option.leading}
      trailing={option.trailing}
      hasChevron={false}
      isSelected={option.value === value}
      onPress={() => {
        sheetProps.onClose();
        onSelect(option.value);
      }}
    />
  );
  const renderEmpty = (): ReactElement => {
    if (isLoading) return <ListSkeleton variant="rows" />;
    if (empty) return empty;
    if (query) return <NoResultsState query={query} isCompact />;
    return (
      <EmptyState
        icon="list-outline"
        tone="gray"
        title={t('common.states.nothingToChoose')}
        isCompact
      />
    );
  };

  if (!search && options.length <= MAX_UNSEARCHED_COUNT) {
    return (
      <Sheet {...sheetProps} footer={footer}>
        {options.length > 0 ? <RowGroup>{options.map(renderOption)}</RowGroup> : renderEmpty()}
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} footer={footer} isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          value={localQuery}
          onChangeText={setLocalQuery}
          placeholder={t('common.actions.search')}
          {...search}
        />
      </View>
      <ContentBottomPaddingContext value={0}>
        <List
          variant="rows"
          items={localQuery ? filterOptions(options, localQuery) : options}
          keyExtractor={option => option.value}
          renderItem={renderOption}
          empty={renderEmpty()}
          onEndReached={onEndReached}
          isLoadingMore={isLoadingMore}
        />
      </ContentBottomPaddingContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
