import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A field that shows `valueText` and opens a picker. */
const SelectField = ({ label, valueText, icon = ChevronDown, onPress }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable label={[label, valueText]} style={styles.field} onPress={onPress}>
      <AppText>{valueText}</AppText>
      <Icon icon={icon} size={20} />
    </Touchable>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.small,
      padding: spacing.medium,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.field,
      backgroundColor: colors.surface,
    },
  });

export default SelectField;
