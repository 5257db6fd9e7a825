import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../constants';
import { formatNumber } from '../../utils';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';
import type { Option, SelectionProps } from './Option';

export interface FilterOption<Value extends string = string> extends Option<Value> {
  count?: number;
}

const ALWAYS_VISIBLE_COUNT = 3;

/** Moves the option of `value` to the second position if it could otherwise be off screen. */
function promoteOption<Item extends Option>(
  options: readonly Item[],
  value: string | null | undefined,
): readonly Item[] {
  const promoted = options.slice(ALWAYS_VISIBLE_COUNT).filter(option => option.value === value);
  const others = options.filter(option => !promoted.includes(option));
  return [...others.slice(0, 1), ...promoted, ...others.slice(1)];
}

/**
 * A row that scrolls sideways from edge to edge of a parent with the screen margin. With
 * `role="button"`, its chips are actions, such as suggestions for a field.
 */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
  role = 'tab',
}: SelectionProps<Value, FilterOption<Value>> & { role?: 'tab' | 'button' }): ReactElement {
  const styles = useStyles();
  // The last value that was set from outside, such as the filter that a home tile opens.
  const [promotedValue, setPromotedValue] = useState(value);
  const [pressedValue, setPressedValue] = useState<Value>();
  if (value !== pressedValue && value !== promotedValue) setPromotedValue(value);

  return (
    <ScrollView
      horizontal
      role={role === 'tab' ? 'tablist' : 'group'}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {promoteOption(options, promotedValue).map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'accent' : 'gray';
        const label =
          option.count === undefined
            ? option.label
            : `${option.label} ${formatNumber(option.count)}`;
        return (
          <PressableScale
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            accessibilityLabel={label}
            haptic="selection"
            onPress={() => {
              setPressedValue(option.value);
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={14} tone={tone} />}
              <AppText variant="label" tone={tone}>
                {label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  row: { gap: 6, paddingHorizontal: spacing.screen },
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tones.accent.foreground, backgroundColor: tones.accent.tint },
}));
