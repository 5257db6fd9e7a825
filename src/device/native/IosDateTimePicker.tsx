import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { AppText, Button, Row, Stack } from '../../components';
import { createThemedStyles, radii, spacing, useTheme } from '../../constants';
import type { DateTimePickerProps } from '../types';

/** The iOS picker is an inline view, so this supplies the dialog and its buttons. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, onConfirm, onCancel } = props;
  const [selectedDate, setSelectedDate] = useState(props.value);
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.container}>
        <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
        <Stack style={styles.dialog} onAccessibilityEscape={onCancel}>
          <AppText accessibilityRole="header" weight="bold">
            {props.title}
          </AppText>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            minimumDate={props.minimumDate}
            maximumDate={props.maximumDate}
            timeZoneName={props.timeZone}
            // A Saudi locale would otherwise select the Hijri calendar and Arabic-Indic digits.
            locale={`${props.locale}@calendar=gregorian;numbers=latn`}
            accentColor={tones.accent.foreground}
            style={styles.picker}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <Row>
            <Button flex variant="outline" label={props.cancelLabel} onPress={onCancel} />
            <Button flex label={props.confirmLabel} onPress={() => onConfirm(selectedDate)} />
          </Row>
        </Stack>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'center', padding: spacing.md },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop, opacity: 0.5 },
  dialog: { padding: spacing.lg, borderRadius: radii.sheet, backgroundColor: colors.surface },
  picker: { alignSelf: 'center' },
}));
