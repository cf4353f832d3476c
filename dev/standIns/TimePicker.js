import { isTimeOfDay } from '@stillspark/core';
import TextField from '@stillspark/mobile/src/components/TextField.js';

/** The system's time picker has no browser version, so this one takes a typed HH:mm. */
const TimePicker = ({ value, onChange }) => (
  <TextField
    label="Time (HH:mm)"
    defaultValue={value}
    onChangeText={(text) => isTimeOfDay(text) && onChange(text)}
  />
);

export default TimePicker;
