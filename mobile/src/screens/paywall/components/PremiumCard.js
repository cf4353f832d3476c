import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import SparkIcon from '../../../components/SparkIcon.js';
import Stack from '../../../components/Stack.js';
import { selectSubscriptionStatus } from '../../../store/subscription/subscriptionSelectors.js';

const BENEFIT_ICONS = { courses: Compass, coach: MessageCircle };

const PremiumCard = () => {
  const { t } = useTranslation();
  const status = useSelector(selectSubscriptionStatus);

  return (
    <Card gradient="nightGradient">
      <Row>
        <Stack gap="tiny" isFlexible>
          {status === 'trialEnded' && (
            <AppText variant="caption" color="onGradientSecondary">
              {t('paywall.trialEnded')}
            </AppText>
          )}
          <AppText role="heading" variant="title" color="onGradient">
            {t('paywall.title')}
          </AppText>
        </Stack>
        <Icon icon={SparkIcon} color="spark" size={36} />
      </Row>
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <Row key={name}>
          <Icon icon={icon} color="onGradientSecondary" size={20} />
          <AppText color="onGradient">{t(`paywall.benefits.${name}`)}</AppText>
        </Row>
      ))}
    </Card>
  );
};

export default PremiumCard;
