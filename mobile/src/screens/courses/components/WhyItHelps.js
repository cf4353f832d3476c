import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

const WhyItHelps = ({ text }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <Stack gap="small" style={styles.container}>
      <Row gap="small">
        <Icon icon={Lightbulb} color="primary" size={20} />
        <AppText role="heading" variant="label" color="primary">
          {t('courses.player.whyItHelps')}
        </AppText>
      </Row>
      <AppText color="textSecondary">{text}</AppText>
    </Stack>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.tiny },
  });

export default WhyItHelps;
