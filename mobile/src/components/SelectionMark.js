import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/useTheme.js';
import Icon from './Icon.js';

/** The tick of a checkbox or, with `isRound`, of a radio. `tone` is a key of the theme's tones. */
const SelectionMark = ({ isChecked, isRound = false, tone = 'primary' }) => {
  const { foreground } = useTheme().tones[tone];

  return (
    <View
      style={[
        styles.mark,
        isRound && styles.round,
        { borderColor: foreground },
        isChecked && { backgroundColor: foreground },
      ]}
    >
      {isChecked && <Icon icon={Check} color="surface" size={16} strokeWidth={3} />}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 7,
  },
  round: { borderRadius: 12 },
});

export default SelectionMark;
