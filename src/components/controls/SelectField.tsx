import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { IconButton } from './IconButton';

export interface SelectFieldProps extends FieldProps {
  /** The label of the selected value. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows a selected value and opens a picker when pressed. */
export function SelectField({
  text,
  placeholder,
  icon,
  isDisabled,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error), isDisabled });
  const clearValue = text && !isDisabled ? onClear : undefined;
  return (
    <Field {...fieldProps}>
      <View style={[boxStyle, styles.box]}>
        <PressableScale
          accessibilityLabel={text ? `${label}, ${text}` : label}
          accessibilityHint={error}
          disabled={isDisabled}
          style={styles.target}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        >
          {icon && <Icon name={icon} tone="secondary" />}
          <AppText
            variant="button"
            weight="regular"
            tone={text ? 'primary' : 'secondary'}
            numberOfLines={2}
            style={styles.text}
          >
            {text || (placeholder ?? t('common.fields.choose'))}
          </AppText>
          {!clearValue && (
            <Icon
              name={isDisabled ? 'lock-closed-outline' : 'chevron-down'}
              size={16}
              tone="secondary"
            />
          )}
        </PressableScale>
        {clearValue && (
          <IconButton
            icon="close-circle"
            label={t('common.fields.clear', { label })}
            onPress={clearValue}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
