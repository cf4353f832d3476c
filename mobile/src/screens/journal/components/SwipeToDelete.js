import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import Icon from '../../../components/Icon.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

const ACTION_WIDTH = 96;

/** Calls `onDelete` after a swipe to the left. The screen must also offer deletion without a swipe. */
const SwipeToDelete = ({ onDelete, children }) => {
  const styles = useThemedStyles(createStyles);
  const swipeableRef = useRef(null);

  function handleOpen() {
    swipeableRef.current.close();
    onDelete();
  }

  const renderAction = () => (
    <View style={styles.action}>
      <Icon icon={Trash} color="onDanger" />
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH}
      containerStyle={styles.container}
      renderRightActions={renderAction}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    container: { overflow: 'visible' },
    action: {
      width: ACTION_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      marginLeft: spacing.small,
      borderRadius: radii.row,
      backgroundColor: colors.danger,
    },
  });

export default SwipeToDelete;
