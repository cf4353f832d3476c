import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { useLastBackupText } from '../../data/hooks/useLastBackupText.js';
import DeleteAccountRow from './DeleteAccountRow.js';
import ExportRow from './ExportRow.js';

const DataRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();

  return (
    <RowGroup title={t('data.title')}>
      <ListRow
        title={t('data.rows.backup')}
        detail={lastBackupText}
        icon={Archive}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        title={t('data.rows.restore')}
        icon={ArchiveRestore}
        onPress={() => navigation.navigate('Restore')}
      />
      <ExportRow />
      <DeleteAccountRow />
    </RowGroup>
  );
};

export default DataRows;
