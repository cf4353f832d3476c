import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import Touchable from '../../../components/Touchable.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

/** A row of a RowGroup with a second control. A screen reader cannot reach one nested in a ListRow. */
const SplitRow = ({
  title,
  detail,
  isMuted,
  leading,
  trailingControl,
  footer,
  errorCode,
  ...touchableProps
}) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.container, errorCode && styles.containerWithError]}>
      <Row gap="small">
        <Touchable label={[title, detail]} style={styles.mainControl} {...touchableProps}>
          {leading}
          <Stack gap="none" isFlexible>
            <AppText variant="bodyStrong" color={isMuted ? 'textSecondary' : 'text'}>
              {title}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {detail}
            </AppText>
          </Stack>
        </Touchable>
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
