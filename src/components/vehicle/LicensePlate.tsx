import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../constants';
import { splitPlate } from '../../utils';
import { AppText } from '../primitives/AppText';
import { useIsRtl } from '../primitives/useIsRtl';

/** Reads the same in both layout directions and themes. Renders nothing without a plate. */
export function LicensePlate({ plate }: { plate: string | null | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRtl = useIsRtl();
  if (!plate) return null;

  const [leftSegment, rightSegment] = splitPlate(plate);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.labels.plate', { plate })}
      style={[styles.plate, isRtl && styles.reversed]}
    >
      <AppText variant="label" weight="bold" numberOfLines={1} style={styles.segment}>
        {leftSegment}
      </AppText>
      {rightSegment !== undefined && (
        <>
          <View style={styles.separator} />
          <AppText variant="label" weight="bold" numberOfLines={1} style={styles.segment}>
            {rightSegment}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  plate: {
    flexDirection: 'row',
    maxWidth: 160,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: isDark ? colors.paper : colors.ink,
    backgroundColor: colors.paper,
  },
  reversed: { flexDirection: 'row-reverse' },
  segment: { flexShrink: 1, paddingHorizontal: 6, color: colors.ink },
  separator: { width: 1, marginVertical: -2, backgroundColor: colors.ink },
}));
