import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../constants';
import { Button, type Action } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { Row, Stack } from '../primitives/Stack';

export interface SectionProps {
  title: string;
  /** Secondary text at the end of the title row, such as a count. */
  detail?: string;
  action?: Action & { accessibilityLabel?: string };
  /** Shows "See all" unless there is an `action`. */
  onSeeAll?: () => void;
  children?: ReactNode;
}

export function Section({ title, detail, action, onSeeAll, children }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const seeAllAction = onSeeAll && {
    label: t('common.actions.seeAll'),
    accessibilityLabel: t('common.actions.seeAllOf', { section: title }),
    onPress: onSeeAll,
  };
  const titleAction = action ?? seeAllAction;
  return (
    <Stack>
      <Row style={styles.titleRow}>
        <View style={styles.bar} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="label" tone="secondary" style={styles.detail}>
            {detail}
          </AppText>
        ) : null}
        {titleAction && <Button {...titleAction} variant="text" isCompact style={styles.action} />}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  titleRow: { marginTop: 2 },
  bar: { width: 4, height: 18, borderRadius: radii.pill, backgroundColor: colors.brand },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
  // The touch target overflows the row, so that a title is equally high with and without an action.
  action: { maxWidth: '55%', marginVertical: -10, marginEnd: -spacing.sm },
}));
