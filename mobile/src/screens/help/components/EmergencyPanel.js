import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import CallButton from './CallButton.js';

const EmergencyRow = ({ question, children }) => (
  <Row gap="small" justify="space-between" isWrapping>
    <AppText variant="bodyStrong">{question}</AppText>
    {children}
  </Row>
);

/** `emergencyNumber` is null where none is known. `policeNumber` is optional. */
const EmergencyPanel = ({ emergencyNumber, policeNumber }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <Stack style={styles.panel}>
      <EmergencyRow question={t('help.emergency.question')}>
        {emergencyNumber ? (
          <CallButton phoneNumber={emergencyNumber} />
        ) : (
          <AppText>{t('help.emergency.unknownNumber')}</AppText>
        )}
      </EmergencyRow>
      {policeNumber && (
        <EmergencyRow question={t('help.emergency.police')}>
          <CallButton phoneNumber={policeNumber} />
        </EmergencyRow>
      )}
    </Stack>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    panel: {
      paddingVertical: spacing.medium,
      paddingHorizontal: spacing.large,
      borderRadius: radii.card,
      backgroundColor: colors.primaryTint,
    },
  });

export default EmergencyPanel;
