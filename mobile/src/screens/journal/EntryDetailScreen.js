import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ConfirmSheet from '../../components/ConfirmSheet.js';
import Header from '../../components/Header.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import StoredEntry from '../../components/StoredEntry.js';
import { deleteEntry } from '../../store/journal/journalThunks.js';
import { selectAccountStage } from '../../store/session/sessionSlice.js';
import EntryContent from './components/EntryContent.js';

const EntryDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canWrite = useSelector(selectAccountStage) === 'active';
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { entryKey } = route.params;

  async function deleteAndClose() {
    await dispatch(deleteEntry(entryKey));
    navigation.goBack();
  }

  const renderScreen = (entry) => (
    <Screen header={<Header title={t('journal.title')} />}>
      <EntryContent entry={entry} />
      <RowGroup>
        {canWrite && (
          <ListRow
            title={t('common.edit')}
            icon={Pencil}
            onPress={() => navigation.navigate('EditEntry', { entryKey })}
          />
        )}
        {canWrite && (
          <ListRow
            title={t('journal.detail.share')}
            icon={MessageCircle}
            onPress={() => navigation.navigate('ShareEntry', { entryKey })}
          />
        )}
        <ListRow
          title={t('common.delete')}
          icon={Trash}
          tone="danger"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('journal.detail.delete.title')}
          message={t('journal.detail.delete.message')}
          confirmLabel={t('journal.detail.delete.confirm')}
          onConfirm={deleteAndClose}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );

  return <StoredEntry entryKey={entryKey} renderScreen={renderScreen} />;
};

export default EntryDetailScreen;
