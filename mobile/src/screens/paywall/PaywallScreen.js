import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Header from '../../components/Header.js';
import LoadingIndicator from '../../components/LoadingIndicator.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import Stack from '../../components/Stack.js';
import { useToast } from '../../components/ToastProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useMountEffect } from '../../hooks/useMountEffect.js';
import {
  loadPlans,
  purchasePlan,
  restorePurchases,
} from '../../store/subscription/subscriptionThunks.js';
import LegalLinks from '../legal/components/LegalLinks.js';
import PlanPicker from './components/PlanPicker.js';
import PremiumCard from './components/PremiumCard.js';

/** `action` comes from `useAsyncAction`. Only a failed connection is worth an unchanged retry. */
const ActionError = ({ action: { errorCode, runAction } }) => (
  <ErrorNotice errorCode={errorCode} onRetry={errorCode === 'offline' ? runAction : undefined} />
);

const PaywallScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [plans, setPlans] = useState(null);
  const [planId, setPlanId] = useState('monthly');

  async function activatePremium(thunk) {
    await dispatch(thunk);
    showToast({ text: t('paywall.activated') });
    // The user may have opened Help resources while the store was answering.
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Home' });
  }

  const planRequest = useAsyncAction(async () => setPlans(await dispatch(loadPlans())));
  const purchase = useAsyncAction(() => activatePremium(purchasePlan(planId)));
  const restoration = useAsyncAction(() => activatePremium(restorePurchases()));

  useMountEffect(planRequest.runAction);

  return (
    <Screen header={<Header variant="plain" leading="close" />}>
      <PremiumCard />
      <Notice text={t('paywall.staysFree')} tone="success" icon={Check} />
      {planRequest.isPending && <LoadingIndicator />}
      <ActionError action={planRequest} />
      {plans && (
        <>
          <PlanPicker plans={plans} planId={planId} onChange={setPlanId} />
          <ActionError action={purchase} />
          <Button
            label={t('paywall.subscribe')}
            isBusy={purchase.isPending}
            onPress={purchase.runAction}
          />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t(`paywall.plans.${planId}.renewal`)} {t('paywall.renewalTerms')}
          </AppText>
        </>
      )}
      <Stack gap="tiny">
        <ActionError action={restoration} />
        <Button
          label={t('paywall.restore')}
          variant="text"
          isBusy={restoration.isPending}
          onPress={restoration.runAction}
        />
        <LegalLinks />
      </Stack>
    </Screen>
  );
};

export default PaywallScreen;
