import { useNavigation } from '@react-navigation/native';
import { sortHelplines } from '@stillspark/core';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import { useHelpCountry } from '../hooks/useHelpCountry.js';
import EmergencyPanel from './EmergencyPanel.js';
import Helpline from './Helpline.js';

/** The best helpline for `topic`, and the emergency number, which `isEmergency` moves to the top. */
const HelpCard = ({ topic, isEmergency }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country } = useHelpCountry();
  const emergencyPanel = (
    <EmergencyPanel
      emergencyNumber={country.emergencyNumber}
      policeNumber={topic === 'abuse' && country.policeNumber}
    />
  );

  return (
    <Card key={country.code}>
      <Row gap="small" justify="space-between" isWrapping>
        <Row gap="small">
          <Icon icon={LifeBuoy} color="primary" size={18} />
          <AppText role="heading" variant="label" color="primary">
            {t('help.card.title')}
          </AppText>
        </Row>
        <AppText variant="caption" color="textSecondary">
          {country.name}
        </AppText>
      </Row>
      {isEmergency && emergencyPanel}
      <Helpline helpline={sortHelplines(country.helplines, topic)[0]} />
      {!isEmergency && emergencyPanel}
      <Button
        label={t('help.card.more')}
        variant="text"
        onPress={() => navigation.navigate('HelpResources', { topic })}
      />
    </Card>
  );
};

export default HelpCard;
