import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/useTheme.js';

const LoadingIndicator = () => {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();

  return (
    <ActivityIndicator
      accessible
      aria-label={t('common.loading')}
      color={colors.primary}
      style={{ padding: spacing.section }}
    />
  );
};

export default LoadingIndicator;
