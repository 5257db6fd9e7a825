import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText, Field, IconButton, useFieldBoxStyle, useIsRtl } from '../../components';
import { createThemedStyles, sizes, spacing, useTheme } from '../../constants';
import { useDeviceServices } from '../../device';
import { formatFuelLevel, FULL_FUEL_LEVEL } from './fuelLevel';

interface FuelGaugeProps {
  /** In eighths of a tank. */
  level: number;
  onChange: (level: number) => void;
}

const BAR_LEVELS = Array.from({ length: FULL_FUEL_LEVEL }, (_, index) => index + 1);
const LOW_FUEL_LEVEL = 2;

/** Eight bars that a tap sets directly, between buttons that step by one. */
export function FuelGauge({ level, onChange }: FuelGaugeProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { haptics } = useDeviceServices();
  const styles = useStyles();
  const boxStyle = useFieldBoxStyle({ hasError: false });
  const isRtl = useIsRtl();
  const [width, setWidth] = useState(1);
  const fill = { backgroundColor: tones[level <= LOW_FUEL_LEVEL ? 'amber' : 'green'].foreground };

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }, isSuccessful) => {
      if (!isSuccessful) return;
      const fraction = (isRtl ? width - x : x) / width;
      haptics.triggerFeedback('selection');
      onChange(Math.min(FULL_FUEL_LEVEL, Math.max(0, Math.ceil(fraction * FULL_FUEL_LEVEL))));
    });

  return (
    <Field label={t('checkIn.fuel.label')}>
      <View style={[boxStyle, styles.box]}>
        <IconButton
          icon="remove"
          label={t('checkIn.fuel.less')}
          isDisabled={level === 0}
          onPress={() => onChange(level - 1)}
        />
        <GestureDetector gesture={tapGesture} touchAction="pan-y">
          <View
            collapsable={false}
            style={styles.bars}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
          >
            {BAR_LEVELS.map(barLevel => (
              <View key={barLevel} style={[styles.bar, barLevel <= level && fill]} />
            ))}
          </View>
        </GestureDetector>
        <AppText variant="bodyStrong" isCentered aria-live="polite" style={styles.levelText}>
          {formatFuelLevel(level)}
        </AppText>
        <IconButton
          icon="add"
          label={t('checkIn.fuel.more')}
          isDisabled={level === FULL_FUEL_LEVEL}
          onPress={() => onChange(level + 1)}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  bars: { flex: 1, height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { flex: 1, height: 22, borderRadius: 5, backgroundColor: colors.track },
  levelText: { minWidth: 48 },
}));
