import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../constants';
import { Divider } from '../primitives/Divider';
import { ListCell } from './ListCell';
import { ContentBottomPaddingContext } from './screenContexts';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'getItemType'
> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** `cards` spaces the items apart; `rows` joins them in one card with dividers. */
  variant?: 'cards' | 'rows';
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Shown when `items` is empty: a skeleton, an empty state or an error state. */
  empty?: ReactElement | null;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

/** A virtualized list for the body of a `Screen` with `isScrollable={false}`. */
export function List<Item>({
  items,
  renderItem,
  variant = 'cards',
  header,
  footer,
  empty,
  onRefresh,
  isLoadingMore,
  ...listProps
}: ListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const paddingBottom = useContext(ContentBottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);

  const renderCell = ({ item, index }: { item: Item; index: number }): ReactElement => {
    const isLast = index === items.length - 1;
    if (variant === 'cards') {
      return <View style={!isLast && styles.spaced}>{renderItem(item, index)}</View>;
    }
    return (
      <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
        {index > 0 && <Divider />}
        {renderItem(item, index)}
      </View>
    );
  };

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoadingMore && (
            <ActivityIndicator
              accessibilityLabel={t('common.states.loading')}
              color={colors.brand}
            />
          )}
          {footer}
        </View>
      }
      refreshControl={refreshControl}
      onEndReachedThreshold={0.5}
      // Anchoring would leave a newly created first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.screen,
        paddingTop: spacing.md,
        paddingBottom,
      }}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  spaced: { paddingBottom: spacing.md },
  // FlashList ignores a height change of one point, so each cell has one above and one below its item.
  row: {
    paddingBottom: 1,
    paddingHorizontal: spacing.card,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  lastRow: {
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
}));
