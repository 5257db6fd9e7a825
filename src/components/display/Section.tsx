import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../constants';
import { Button, type Action } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { Row, Stack } from '../primitives/Stack';

interface SectionProps {
  title: string;
  /** Secondary text at the end of the title row, such as a count. */
  detail?: string;
  action?: Action & { accessibilityLabel?: string };
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactElement {
  const styles = useStyles();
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
        {action && <Button {...action} variant="text" isCompact style={styles.action} />}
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
