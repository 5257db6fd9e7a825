import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText, Field, IconButton, useFieldBoxStyle, useIsRtl } from '../../components';
import { sizes, spacing } from '../../constants';
import { useDeviceServices } from '../../device';
import { FuelBars } from './FuelBars';
import { formatFuelLevel, FULL_FUEL_LEVEL } from './fuelLevel';

interface FuelGaugeProps {
  /** In eighths of a tank. */
  level: number;
  onChange: (level: number) => void;
}

/** Eight bars that a tap sets directly, between buttons that step by one. */
export function FuelGauge({ level, onChange }: FuelGaugeProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const boxStyle = useFieldBoxStyle({ hasError: false });
  const isRtl = useIsRtl();
  const [width, setWidth] = useState(1);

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
            <FuelBars level={level} height={22} />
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

const styles = StyleSheet.create({
  box: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  bars: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  levelText: { minWidth: 48 },
});
