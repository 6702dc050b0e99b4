import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import type { DatePickerProps } from '../componentProps';

/** The library's component reopens its dialog whenever a callback changes, so it opens once here. */
export function AndroidDatePicker({ onSelect, ...options }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      onValueChange: (_event, date) => onSelect(date),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** The iOS calendar also reports a change of month as a value, so the choice needs confirming. */
function IosDatePicker({ value, onSelect, onDismiss, ...limits }: DatePickerProps) {
  const { t, i18n } = useTranslation('common');
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent supportedOrientations={['portrait', 'landscape']} onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <DateTimePicker
            {...limits}
            mode="date"
            display="inline"
            value={selectedDate}
            locale={i18n.language}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button title={t('cancel')} color={colors.textMuted} onPress={onDismiss} />
            <Button
              title={t('done')}
              color={colors.primary}
              onPress={() => onSelect(selectedDate)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
}));
