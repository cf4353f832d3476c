import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import SparkIcon from '../../../components/SparkIcon.js';
import { formatDate } from '../../../locales/formatDate.js';
import { selectEntitlement } from '../../../store/session/sessionSlice.js';
import {
  selectIsSubscribed,
  selectSubscriptionEndDate,
  selectSubscriptionStatus,
} from '../../../store/subscription/subscriptionSelectors.js';
import ManageSubscriptionRow from './ManageSubscriptionRow.js';

const SubscriptionRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan } = useSelector(selectEntitlement);
  const status = useSelector(selectSubscriptionStatus);
  const isSubscribed = useSelector(selectIsSubscribed);
  const date = formatDate(useSelector(selectSubscriptionEndDate), 'medium');

  return (
    <RowGroup title={t('settings.subscription')}>
      <ListRow
        title={t(`paywall.status.${status}.title`, { context: plan })}
        detail={t(`paywall.status.${status}.detail`, { date })}
        icon={SparkIcon}
        tone="spark"
      />
      {!isSubscribed && (
        <ListRow
          title={t('paywall.seePlans')}
          icon={List}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {plan !== 'none' && <ManageSubscriptionRow />}
    </RowGroup>
  );
};

export default SubscriptionRows;
