import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import ListRow from '../../../components/ListRow.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDevice } from '../../../hooks/useDevice.js';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

const ManageSubscriptionRow = () => {
  const { t } = useTranslation();
  const { links } = useDevice();
  const storeLink = useAsyncAction(() => links.openUrl(STORE_SUBSCRIPTIONS_URL));
  const failureText = storeLink.errorCode && t('paywall.manage.failed');
  useAnnouncement(failureText);

  return (
    <ListRow
      title={t('paywall.manage.title')}
      detail={failureText ?? t('paywall.manage.detail')}
      icon={Settings}
      onPress={storeLink.runAction}
    />
  );
};

export default ManageSubscriptionRow;
