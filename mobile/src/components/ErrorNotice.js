import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../hooks/useErrorText.js';
import Notice from './Notice.js';

/** Shows and announces the text for `errorCode`. It renders nothing when `errorCode` is null. */
const ErrorNotice = ({ errorCode, onRetry }) => {
  const { t } = useTranslation();
  const errorText = useErrorText(errorCode);
  const isOffline = errorCode === 'offline';
  if (errorText === null) return null;

  return (
    <Notice
      text={errorText}
      tone={isOffline ? 'spark' : 'danger'}
      icon={isOffline ? WifiOff : CircleAlert}
      isAnnounced
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
};

export default ErrorNotice;
