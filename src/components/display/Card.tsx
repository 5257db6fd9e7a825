import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../../constants';
import { Divider } from '../primitives/Divider';
import { PressableScale } from '../primitives/PressableScale';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle>; testID?: string } & (
  | { onPress?: undefined; accessibilityLabel?: undefined }
  | { onPress: (() => void) | undefined; accessibilityLabel: string }
);

/** A card that contains buttons must not be pressable itself: screen readers would skip them. */
export function Card({
  children,
  style,
  testID,
  onPress,
  accessibilityLabel,
}: CardProps): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      testID={testID}
      style={[styles.card, style]}
    >
      {children}
    </PressableScale>
  ) : (
    <View testID={testID} style={[styles.card, style]}>
      {children}
    </View>
  );
}

/** A card of rows with a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 10,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  group: { gap: 0, paddingVertical: 0 },
}));
