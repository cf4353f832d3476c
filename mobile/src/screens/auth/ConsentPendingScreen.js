import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Header from '../../components/Header.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import { useRecordQuery } from '../../hooks/useRecordQuery.js';
import { countEntries } from '../../store/journal/journalThunks.js';
import { selectUser } from '../../store/session/sessionSlice.js';
import LegalLinks from '../legal/components/LegalLinks.js';
import DeleteAccountRow from '../settings/components/DeleteAccountRow.js';
import ExportRow from '../settings/components/ExportRow.js';
import SignOutRow from '../settings/components/SignOutRow.js';
import ConsentStatusCard from './components/ConsentStatusCard.js';

const ConsentPendingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { isConsentDeclined } = useSelector(selectUser);
  const hasEntries = useRecordQuery(countEntries, { limit: 1 }).data > 0;

  return (
    <Screen header={<Header title={t('common.appName')} leading="none" />}>
      {/* A new answer from the guardian clears the result of the previous check. */}
      <ConsentStatusCard key={isConsentDeclined} />
      <RowGroup title={t('auth.consent.available')}>
        <ListRow
          title={t('home.quickHelp.title')}
          detail={t('home.quickHelp.subtitle')}
          icon={Wind}
          tone="stress"
          onPress={() => navigation.navigate('QuickHelp')}
        />
        {hasEntries && (
          <ListRow
            title={t('auth.consent.entries')}
            icon={NotebookPen}
            tone="overthinking"
            onPress={() => navigation.navigate('PastEntries')}
          />
        )}
      </RowGroup>
      <RowGroup title={t('settings.account')}>
        <ExportRow />
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
      <LegalLinks />
    </Screen>
  );
};

export default ConsentPendingScreen;
