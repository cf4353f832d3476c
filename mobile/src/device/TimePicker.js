import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';

/**
 * The system's picker for an HH:mm `value`, open while it is rendered.
 * iOS shows a wheel in place. Android shows a dialog, which closes after one choice.
 */
const TimePicker = ({ label, value, isDark, onChange, onClose }) => {
  const [hours, minutes] = value.split(':').map(Number);
  const isDialog = Platform.OS === 'android';

  function handleValueChange(event, date) {
    if (isDialog) onClose();
    onChange(format(date, 'HH:mm'));
  }

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      // A fixed date without a daylight-saving change, so that every time of day exists.
      value={new Date(2026, 0, 1, hours, minutes)}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
};

export default TimePicker;
