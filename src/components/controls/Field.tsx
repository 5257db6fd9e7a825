import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  flex?: boolean;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={17} tone="red" />
      <Stack flex>
        <AppText variant="caption" tone="red">
          {message}
        </AppText>
      </Stack>
    </Row>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  flex,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack flex={flex} style={styles.field}>
      <Row wrap style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        {isOptional && (
          <AppText variant="caption" tone="secondary">
            {t('common.labels.optional')}
          </AppText>
        )}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}

/** Returns the style of the bordered box around an input or a selected value. */
export function useFieldBoxStyle(state: {
  hasError: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
}): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.box,
    state.isFocused && styles.focused,
    state.hasError && styles.invalid,
    state.isDisabled && styles.disabled,
  ];
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  labels: { rowGap: 0, columnGap: spacing.sm },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: tones.red.foreground },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
}));
