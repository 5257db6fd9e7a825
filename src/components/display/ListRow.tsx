import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, type ContentColor, type Tone } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';
import { Row, Stack } from '../primitives/Stack';
import { IconBadge } from './IconBadge';

export interface SummaryProps {
  title: string;
  subtitle?: string | null;
  titleTone?: ContentColor;
  icon?: IconName;
  /** The tone of the icon badge. */
  tone?: Tone;
  /** Shown in place of the icon badge, for example an `Avatar`. */
  leading?: ReactNode;
  /** Bold text at the end, such as an amount. */
  value?: string;
  trailing?: ReactNode;
}

/** A title and subtitle between leading and trailing parts, without padding: the top of a card. */
export function Summary({
  title,
  subtitle,
  titleTone,
  icon,
  tone,
  leading,
  value,
  trailing,
}: SummaryProps): ReactElement {
  return (
    <Row style={styles.summary}>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <Row flex wrap justify="flex-end" style={styles.body}>
        <Stack gap="none" style={styles.texts}>
          <AppText variant="bodyStrong" tone={titleTone} numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="secondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </Stack>
        {value ? <AppText variant="bodyStrong">{value}</AppText> : null}
      </Row>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
}

export interface ListRowProps extends SummaryProps {
  onPress?: () => void;
  /** Defaults to true for a pressable row without `action`. */
  hasChevron?: boolean;
  /** A button at the end, outside the row's own press area. */
  action?: ReactNode;
  /** Defaults to the title, subtitle and value. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** A disabled row is not dimmed, because its subtitle says why it is disabled. */
const DISABLED_TONES = { tone: 'gray', titleTone: 'secondary' } as const;

/** A row of a `RowGroup`, or of a `List` with `variant="rows"`. */
export function ListRow({
  onPress,
  action,
  hasChevron = Boolean(onPress) && !action,
  accessibilityLabel,
  isSelected,
  isDisabled,
  ...summary
}: ListRowProps): ReactElement {
  const label =
    accessibilityLabel ??
    [summary.title, summary.subtitle, summary.value].filter(Boolean).join(', ');
  const content = (
    <>
      <Stack flex>
        <Summary {...summary} {...(isDisabled && DISABLED_TONES)} />
      </Stack>
      {isSelected && <Icon name="checkmark-circle" size={22} tone="accent" />}
      {isDisabled && <Icon name="lock-closed-outline" size={16} tone="secondary" />}
      {hasChevron && !isDisabled && <Icon name="chevron-forward" size={16} tone="secondary" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <PressableScale
          accessibilityLabel={label}
          aria-selected={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </PressableScale>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  body: { columnGap: 10, rowGap: 0 },
  // A value that would leave the texts less than this basis moves below them.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  trailing: { maxWidth: '55%' },
  row: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 11,
  },
});
