import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';

const AlternativeRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        title={t('help.grounding.title')}
        detail={t('help.grounding.detail')}
        icon={Hand}
        tone="stress"
        onPress={() => navigation.navigate('Grounding')}
      />
      <ListRow
        title={t('help.quickHelp.talk')}
        icon={Phone}
        onPress={() => navigation.navigate('HelpResources')}
      />
    </RowGroup>
  );
};

export default AlternativeRows;
