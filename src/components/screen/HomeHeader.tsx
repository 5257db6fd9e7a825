import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MAX_HEADER_FONT_SCALE, radii, spacing } from '../../constants';
import { formatMoney, formatNumber } from '../../utils';
import { HeroAmount, type HeroAmountProps } from '../display/HeroAmount';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';
import { Row } from '../primitives/Stack';
import { HeaderActions, type HeaderAction } from './HeaderActions';
import { HeaderSurface } from './HeaderSurface';

export interface HeaderStat {
  label: string;
  /** A count or a formatted amount; undefined while loading. */
  value: number | string | undefined;
  onPress: () => void;
}

type HeaderHero = Omit<HeroAmountProps, 'tone' | 'amount'> & {
  /** Undefined while loading. */
  amount: string | undefined;
  onPress: () => void;
};

export interface HomeHeaderProps {
  title: string;
  subtitle: string;
  /** Makes the title block a button with a chevron, for switching role or workshop. */
  switcher?: { label: string; onPress: () => void };
  actions?: HeaderAction[];
  hero?: HeaderHero;
  stats?: HeaderStat[];
}

const MAX_HEADING_SIZE_LENGTH = 9;

function Hero({ amount, onPress, ...heroProps }: HeaderHero): ReactElement {
  const styles = useStyles();
  if (amount === undefined) {
    return (
      <View>
        <AppText variant="caption" tone="onBrand">
          {heroProps.label}
        </AppText>
        <View style={styles.heroPlaceholder} />
      </View>
    );
  }
  return (
    <PressableScale
      accessibilityLabel={`${heroProps.label}, ${formatMoney(amount, heroProps)}`}
      onPress={onPress}
    >
      <HeroAmount {...heroProps} amount={amount} tone="onBrand" />
    </PressableScale>
  );
}

function StatTile({ label, value, onPress }: HeaderStat): ReactElement {
  const styles = useStyles();
  const text = typeof value === 'number' ? formatNumber(value) : value;
  return (
    <PressableScale
      accessibilityLabel={text ? `${label}, ${text}` : label}
      onPress={onPress}
      style={styles.stat}
    >
      <AppText
        variant="caption"
        tone="onBrand"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </AppText>
      {text === undefined ? (
        <View style={styles.statPlaceholder} />
      ) : (
        <AppText
          variant="heading"
          tone="onBrand"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={text.length > MAX_HEADING_SIZE_LENGTH && styles.longValue}
        >
          {text}
        </AppText>
      )}
    </PressableScale>
  );
}

export function HomeHeader({
  title,
  subtitle,
  switcher,
  actions,
  hero,
  stats,
}: HomeHeaderProps): ReactElement {
  const styles = useStyles();
  const titles = (
    <>
      <AppText
        role="heading"
        variant="title"
        tone="onBrand"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {title}
      </AppText>
      <Row gap="xs">
        <AppText
          variant="caption"
          weight="medium"
          tone="onBrand"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
        {switcher && <Icon name="chevron-down" size={14} tone="onBrand" />}
      </Row>
    </>
  );
  return (
    <HeaderSurface isRounded>
      <Row>
        {switcher ? (
          <PressableScale
            accessibilityLabel={`${switcher.label}, ${title}, ${subtitle}`}
            onPress={switcher.onPress}
            style={styles.titles}
          >
            {titles}
          </PressableScale>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {actions && <HeaderActions actions={actions} />}
      </Row>
      {hero && <Hero {...hero} />}
      {stats && (
        <View style={styles.stats}>
          {stats.map(stat => (
            <StatTile key={stat.label} {...stat} />
          ))}
        </View>
      )}
    </HeaderSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  titles: { flex: 1, gap: 2 },
  subtitle: { flexShrink: 1 },
  heroPlaceholder: {
    width: 180,
    height: 28,
    marginVertical: 6,
    borderRadius: spacing.sm,
    backgroundColor: colors.onBrandOverlay,
  },
  stats: { flexDirection: 'row', gap: spacing.sm },
  stat: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.button,
    backgroundColor: colors.onBrandShade,
  },
  statPlaceholder: {
    width: 40,
    height: 16,
    marginVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.onBrandOverlay,
  },
  longValue: { fontSize: 13 },
}));
