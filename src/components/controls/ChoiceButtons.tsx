import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../constants';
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
  isChecked: boolean;
  isDisabled?: boolean;
  /** Takes an equal share of one row. Otherwise the button is as wide as its label needs. */
  isEqualWidth: boolean;
  onPress: () => void;
}

const MAX_SINGLE_ROW_COUNT = 4;

function ChoiceButton({
  option,
  isChecked,
  isDisabled,
  isEqualWidth,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const styles = useStyles();
  const tone = option.tone ?? 'accent';
  const { foreground, tint } = useTheme().tones[tone];
  const contentTone = isChecked ? tone : 'secondary';
  return (
    <PressableScale
      role="radio"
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
      {option.icon && <Icon name={option.icon} size={16} tone={contentTone} />}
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
          isChecked={option.value === value}
          isDisabled={isDisabled}
          isEqualWidth={options.length <= MAX_SINGLE_ROW_COUNT}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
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
