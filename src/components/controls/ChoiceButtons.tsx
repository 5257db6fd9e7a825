import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';
import type { Option, SelectionProps } from './Option';

interface ChoiceGroupProps {
  /** Names the group for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

interface ChoiceButtonProps {
  option: Option;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  isDisabled?: boolean;
  /** Takes an equal share of one row. Otherwise the button is as wide as its label needs. */
  isEqualWidth: boolean;
  onPress: () => void;
}

const MAX_SINGLE_ROW_COUNT = 4;

function ChoiceButton({
  option,
  role,
  isChecked,
  isDisabled,
  isEqualWidth,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const styles = useStyles();
  const tone = option.tone ?? 'accent';
  const { foreground, tint } = useTheme().tones[tone];
  const contentTone = isChecked ? tone : 'secondary';
  const icon = role === 'checkbox' && isChecked ? 'checkmark-circle' : option.icon;
  return (
    <PressableScale
      role={role}
      aria-checked={isChecked}
      accessibilityLabel={option.label}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[
        styles.button,
        isEqualWidth && styles.equalWidth,
        isChecked && { borderColor: foreground, backgroundColor: tint },
        isDisabled && !isChecked && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={16} tone={contentTone} />}
      <AppText variant="buttonCompact" tone={contentTone} isCentered style={styles.label}>
        {option.label}
      </AppText>
    </PressableScale>
  );
}

export function ChoiceButtons<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isDisabled,
}: SelectionProps<Value> & ChoiceGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map(option => (
        <ChoiceButton
          key={option.value}
          option={option}
          role="radio"
          isChecked={option.value === value}
          isDisabled={isDisabled}
          isEqualWidth={options.length <= MAX_SINGLE_ROW_COUNT}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface MultiChoiceButtonsProps<Value extends string> extends ChoiceGroupProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChoiceButtons<Value extends string>({
  options,
  values,
  onChange,
  accessibilityLabel,
  isDisabled,
}: MultiChoiceButtonsProps<Value>): ReactElement {
  const styles = useStyles();
  const toggleValue = (toggled: Value): void =>
    onChange(
      values.includes(toggled) ? values.filter(value => value !== toggled) : [...values, toggled],
    );
  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.group}>
      {options.map(option => (
        <ChoiceButton
          key={option.value}
          option={option}
          role="checkbox"
          isChecked={values.includes(option.value)}
          isDisabled={isDisabled}
          isEqualWidth={false}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  equalWidth: { flex: 1, paddingHorizontal: 2 },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
