import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Header from '../../../components/Header.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

/** A Header above the banner that says what the coach is. */
const CoachHeader = (headerProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <>
      <Header {...headerProps} />
      <View style={styles.banner}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {t('coach.banner')}
        </AppText>
      </View>
    </>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    banner: {
      paddingVertical: spacing.small,
      paddingHorizontal: spacing.gutter,
      backgroundColor: colors.primaryTint,
    },
  });

export default CoachHeader;
