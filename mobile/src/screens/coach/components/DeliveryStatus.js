import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Notice from '../../../components/Notice.js';
import { selectThread } from '../../../store/coach/coachSlice.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import { useMessageSending } from '../hooks/useMessageSending.js';

const DOT_OPACITIES = [0.9, 0.6, 0.3];

/** Follows a pending message: three dots during its request, and otherwise the cause with Retry. */
const DeliveryStatus = ({ conversationId }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { isDelivering, errorCode } = useSelector((state) => selectThread(state, conversationId));
  const { startDelivery } = useMessageSending();
  const retryDelivery = () => startDelivery(conversationId);

  if (errorCode) return <ErrorNotice errorCode={errorCode} onRetry={retryDelivery} />;
  if (!isDelivering) {
    return (
      <Notice
        text={t('coach.notSent')}
        tone="spark"
        icon={Clock}
        actionLabel={t('common.retry')}
        onAction={retryDelivery}
      />
    );
  }

  return (
    <Card accessible role="progressbar" aria-label={t('coach.typing')} style={styles.indicator}>
      {DOT_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.dot, { opacity }]} />
      ))}
    </Card>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    indicator: {
      flexDirection: 'row',
      alignSelf: 'flex-start',
      gap: spacing.tiny,
      padding: spacing.large,
    },
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.textMuted },
  });

export default DeliveryStatus;
