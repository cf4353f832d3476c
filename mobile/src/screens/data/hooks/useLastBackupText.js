import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDate } from '../../../locales/formatDate.js';
import { selectSettings } from '../../../store/settingsSlice.js';

export function useLastBackupText() {
  const { t } = useTranslation();
  const { lastBackupDate } = useSelector(selectSettings);
  if (lastBackupDate === null) return t('data.backup.noBackup');
  return t('data.backup.lastBackup', { date: formatDate(lastBackupDate, 'medium') });
}
