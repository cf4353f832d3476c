import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import IconBadge from '../../../components/IconBadge.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';

const BreathingCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('help.breathing.title');
  const duration = t('help.breathing.duration');

  return (
    <Card
      gradient="brandGradient"
      label={[title, duration]}
      onPress={() => navigation.navigate('Breathing')}
    >
      <Row>
        <IconBadge icon={Wind} tone="onGradient" />
        <Stack gap="none" isFlexible>
          <AppText variant="heading" color="onGradient">
            {title}
          </AppText>
          <AppText variant="detail" color="onGradientSecondary">
            {duration}
          </AppText>
        </Stack>
        <Icon icon={Play} color="onGradient" />
      </Row>
    </Card>
  );
};

export default BreathingCard;
