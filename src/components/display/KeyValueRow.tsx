import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ContentColor, TextVariant } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Row } from '../primitives/Stack';

type Emphasis = 'normal' | 'strong' | 'total';

interface KeyValueRowProps {
  label: string;
  value: string;
  emphasis?: Emphasis;
  valueTone?: ContentColor;
  testID?: string;
}

const TEXT_VARIANTS: Record<Emphasis, TextVariant> = {
  normal: 'body',
  strong: 'bodyStrong',
  total: 'title',
};

export function KeyValueRow({
  label,
  value,
  emphasis = 'normal',
  valueTone,
  testID,
}: KeyValueRowProps): ReactElement {
  const variant = TEXT_VARIANTS[emphasis];
  return (
    <Row accessible gap="md" align="flex-start" testID={testID}>
      <AppText
        variant={variant}
        tone={emphasis === 'normal' ? 'secondary' : 'primary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={variant}
        tone={valueTone}
        {...(emphasis === 'total' && { numberOfLines: 1, adjustsFontSizeToFit: true })}
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, value: { maxWidth: '68%' } });
