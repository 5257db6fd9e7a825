import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_HEADER_FONT_SCALE, type ContentColor } from '../../constants';
import { getLanguage } from '../../i18n';
import { formatAmount, getCurrencySymbol, type CurrencyFormat } from '../../utils';
import { AppText } from '../primitives/AppText';
import { Row, Stack } from '../primitives/Stack';

export interface HeroAmountProps extends CurrencyFormat {
  label: string;
  amount: string;
  tone?: ContentColor;
}

const MAX_DISPLAY_SIZE_LENGTH = 12;

/** A screen's main amount: a label over large digits with a smaller currency. */
export function HeroAmount({
  label,
  amount,
  currency,
  minorUnits,
  tone = 'primary',
}: HeroAmountProps): ReactElement {
  const digits = formatAmount(amount, minorUnits);
  const symbol = (
    <AppText variant="heading" tone={tone}>
      {getCurrencySymbol(currency)}
    </AppText>
  );
  const isSymbolFirst = getLanguage() === 'en';
  return (
    <Stack accessible gap="none">
      <AppText variant="caption" tone={tone === 'onBrand' ? tone : 'secondary'}>
        {label}
      </AppText>
      <Row align="baseline">
        {isSymbolFirst && symbol}
        <AppText
          variant={digits.length > MAX_DISPLAY_SIZE_LENGTH ? 'headline' : 'display'}
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.digits}
        >
          {digits}
        </AppText>
        {!isSymbolFirst && symbol}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ digits: { flexShrink: 1 } });
