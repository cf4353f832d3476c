import { StyleSheet, View } from 'react-native';

import ErrorNotice from '../../../components/ErrorNotice.js';
import Row from '../../../components/Row.js';
import Touchable from '../../../components/Touchable.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

/** A row of a RowGroup with a second control. A screen reader cannot reach one nested in a ListRow. */
const SplitRow = ({ trailingControl, footer, errorCode, ...touchableProps }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.container, errorCode && styles.containerWithError]}>
      <Row gap="small">
        <Touchable style={styles.mainControl} {...touchableProps} />
        {trailingControl}
      </Row>
      {footer}
      <ErrorNotice errorCode={errorCode} />
    </View>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: { paddingHorizontal: spacing.large },
    containerWithError: { paddingBottom: spacing.large },
    mainControl: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingVertical: spacing.medium,
    },
  });

export default SplitRow;
