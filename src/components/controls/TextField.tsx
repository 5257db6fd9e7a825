import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style' | 'editable'> {
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** Display-size text, for the main amount or code of a screen. */
  isLarge?: boolean;
  isDisabled?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  flex,
  icon,
  prefix,
  suffix,
  isLarge,
  isDisabled,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error), isFocused, isDisabled });
  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional} flex={flex}>
      <View style={[boxStyle, secureTextEntry && styles.withButton]}>
        {icon && <Icon name={icon} tone="secondary" />}
        {prefix ? <AppText tone="secondary">{prefix}</AppText> : null}
        <Input
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          readOnly={isDisabled}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, isLarge && styles.large]}
          {...inputProps}
        />
        {suffix ? <AppText tone="secondary">{suffix}</AppText> : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.fields.hidePassword' : 'common.fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  withButton: { paddingEnd: spacing.xs },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  large: {
    minHeight: 62,
    fontSize: typography.display.fontSize,
    fontFamily: typography.display.fontFamily,
  },
});
