import { sortHelplines } from '@stillspark/core';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import CountryPicker from '../../components/CountryPicker.js';
import Header from '../../components/Header.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import Stack from '../../components/Stack.js';
import EmergencyPanel from './components/EmergencyPanel.js';
import Helpline from './components/Helpline.js';
import { useHelpCountry } from './hooks/useHelpCountry.js';

const HelpResourcesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { country, changeCountry } = useHelpCountry();
  const helplines = sortHelplines(country.helplines, route.params?.topic ?? 'crisis');

  return (
    <Screen header={<Header variant="plain" leading="close" hasHelpButton={false} />}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.1}>
        {t('help.resources.title')}
      </AppText>
      <EmergencyPanel
        emergencyNumber={country.emergencyNumber}
        policeNumber={country.policeNumber}
      />
      <RowGroup>
        <ListRow
          title={t('help.quickHelp.title')}
          detail={t('help.resources.quickHelpDetail')}
          icon={Wind}
          tone="stress"
          onPress={() => navigation.navigate('QuickHelp', undefined, { pop: true })}
        />
      </RowGroup>
      <CountryPicker countryCode={country.code} onChange={changeCountry} />
      {helplines.map((helpline) => (
        <Card key={country.code + helpline.name}>
          <Helpline helpline={helpline} />
        </Card>
      ))}
      <Stack gap="tiny">
        <AppText role="heading" variant="heading">
          {t('help.resources.opening.title')}
        </AppText>
        <AppText variant="reading">{t('help.resources.opening.sentence')}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t('help.resources.opening.reassurance')}
        </AppText>
      </Stack>
    </Screen>
  );
};

export default HelpResourcesScreen;
