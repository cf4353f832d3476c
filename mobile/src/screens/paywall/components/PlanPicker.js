import { useTranslation } from 'react-i18next';

import RadioCard from '../../../components/RadioCard.js';
import Stack from '../../../components/Stack.js';

const PlanPicker = ({ plans, planId, onChange }) => {
  const { t } = useTranslation();

  const listPriceLines = ({ id, priceText, introPriceText }) =>
    introPriceText === null
      ? [t(`paywall.plans.${id}.price`, { priceText })]
      : [t('paywall.introPrice', { introPriceText }), t('paywall.priceAfterIntro', { priceText })];

  return (
    <Stack role="radiogroup" aria-label={t('paywall.choosePlan')}>
      {plans.map((plan) => (
        <RadioCard
          key={plan.id}
          title={t(`paywall.plans.${plan.id}.title`)}
          details={listPriceLines(plan)}
          isChecked={plan.id === planId}
          onPress={() => onChange(plan.id)}
        />
      ))}
    </Stack>
  );
};

export default PlanPicker;
