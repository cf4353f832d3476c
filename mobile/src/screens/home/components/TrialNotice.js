import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Notice from '../../../components/Notice.js';
import { formatDate } from '../../../locales/formatDate.js';
import {
  selectIsTrialEnding,
  selectIsTrialEndPaywallDue,
  selectSubscriptionEndDate,
} from '../../../store/subscription/subscriptionSelectors.js';
import { markTrialEndPaywallSeen } from '../../../store/subscription/subscriptionThunks.js';

/** Waits until Home has focus, so that the Paywall never interrupts writing or a hard moment. */
function useTrialEndPaywall() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isDue = useSelector(selectIsTrialEndPaywallDue);

  useFocusEffect(
    useCallback(() => {
      if (!isDue) return;
      dispatch(markTrialEndPaywallSeen());
      navigation.navigate('Paywall');
    }, [dispatch, isDue, navigation]),
  );
}

/** Shows a notice in the trial's last two days, and opens the Paywall once after its end. */
const TrialNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTrialEnding = useSelector(selectIsTrialEnding);
  const endDate = useSelector(selectSubscriptionEndDate);
  useTrialEndPaywall();
  if (!isTrialEnding) return null;

  return (
    <Notice
      text={t('paywall.trialNotice', { weekday: formatDate(endDate, 'weekday') })}
      actionLabel={t('paywall.seePlans')}
      onAction={() => navigation.navigate('Paywall')}
    />
  );
};

export default TrialNotice;
