import { PIN_LENGTH } from '@stillspark/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Row from '../../../components/Row.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

const DOT_SIZE = 14;

const PinDots = ({ digitCount }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const label = t('appLock.digitCount', { digitCount, pinLength: PIN_LENGTH });
  useAnnouncement(digitCount > 0 && label);

  return (
    <Row accessible role="img" aria-label={label} gap="large" justify="center">
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filled]} />
      ))}
    </Row>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      borderWidth: 1.5,
      borderColor: colors.onGradient,
    },
    filled: { backgroundColor: colors.onGradient },
  });

export default PinDots;
