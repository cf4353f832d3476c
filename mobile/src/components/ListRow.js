import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconBadge from './IconBadge.js';
import Stack from './Stack.js';
import Touchable from './Touchable.js';

/** A row of a RowGroup. With `onPress` it is a control, and ends in a chevron unless `trailing` is set. */
const ListRow = ({
  title,
  detail,
  icon,
  tone = 'primary',
  trailing,
  onPress,
  ...touchableProps
}) => {
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompactLayout();

  const content = (
    <>
      {icon && !isCompact && <IconBadge icon={icon} tone={tone} size={40} />}
      <Stack gap="none" isFlexible>
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
      </Stack>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="textMuted" size={20} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={[title, detail]} style={styles.row} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingVertical: spacing.medium,
      paddingHorizontal: spacing.large,
    },
  });

export default ListRow;
