import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// The picker exchanges instants. In UTC every time of day exists, and JavaScript agrees with the
// system even after the phone's time zone has changed.
const buildPickerProps = (time, onChange) => ({
  mode: 'time',
  timeZoneName: 'GMT',
  value: new Date(`2026-01-01T${time}:00Z`),
  onValueChange: (event, date) => onChange(date.toISOString().slice(11, 16)),
});

const TimeWheel = ({ label, value, isDark, onChange }) => (
  <DateTimePicker
    accessibilityLabel={label}
    display="spinner"
    themeVariant={isDark ? 'dark' : 'light'}
    {...buildPickerProps(value, onChange)}
  />
);

// The library's Android component would reset the open dialog to `value` on each render.
const TimeDialog = ({ value, onChange, onClose }) => {
  const openDialog = useEffectEvent(() => {
    function chooseTime(time) {
      onClose();
      onChange(time);
    }
    DateTimePickerAndroid.open({ ...buildPickerProps(value, chooseTime), onDismiss: onClose });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
};

/**
 * The system's picker for an HH:mm `value`, open while it is rendered.
 * iOS shows a wheel in place. Android shows a dialog, which closes after one choice.
 */
const TimePicker = Platform.OS === 'android' ? TimeDialog : TimeWheel;

export default TimePicker;
