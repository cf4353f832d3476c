import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useDevice } from '../hooks/useDevice.js';
import { useTheme } from '../theme/useTheme.js';
import SelectField from './SelectField.js';
import Stack from './Stack.js';

/** A field for an HH:mm `value` that opens the system's time picker. */
const TimeField = ({ label, value, onChange }) => {
  const { TimePicker } = useDevice();
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    // The keyboard would cover the wheel on iOS.
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Stack gap="small">
      <SelectField label={label} valueText={value} icon={Clock} onPress={togglePicker} />
      {isOpen && (
        <TimePicker
          label={label}
          value={value}
          isDark={isDark}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Stack>
  );
};

export default TimeField;
