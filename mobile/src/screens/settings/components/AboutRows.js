import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import appConfig from '../../../../app.json' with { type: 'json' };
import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { LEGAL_DOCUMENTS } from '../../legal/legalDocuments.js';

const DOCUMENT_ICONS = { privacyNotice: Shield, terms: BookOpen, coachSafetyNotice: MessageCircle };

const AboutRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup title={t('settings.about.title')}>
      {Object.entries(LEGAL_DOCUMENTS).map(([documentId, { title }]) => (
        <ListRow
          key={documentId}
          title={title}
          icon={DOCUMENT_ICONS[documentId]}
          onPress={() => navigation.navigate('Legal', { documentId })}
        />
      ))}
      <ListRow
        title={t('settings.about.notMedical.title')}
        detail={t('settings.about.notMedical.detail')}
        icon={Info}
        tone="neutral"
      />
      <ListRow
        title={t('settings.about.version')}
        detail={appConfig.expo.version}
        icon={Smartphone}
        tone="neutral"
      />
    </RowGroup>
  );
};

export default AboutRows;
