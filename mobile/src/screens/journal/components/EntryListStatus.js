import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import LoadingIndicator from '../../../components/LoadingIndicator.js';

/** What follows the last row: an error, a spinner, an empty state, or nothing. */
const EntryListStatus = ({ source, isSearching, canWrite }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (source.errorCode)
    return <ErrorNotice errorCode={source.errorCode} onRetry={source.loadNextPage} />;
  if (source.isLoading) return <LoadingIndicator />;
  if (isSearching && source.entries.length === 0) {
    return (
      <EmptyState
        icon={Search}
        tone="neutral"
        title={t('journal.noMatches.title')}
        description={t('journal.noMatches.description')}
      />
    );
  }
  if (!source.isEmpty) return null;

  return (
    <EmptyState
      icon={Moon}
      tone="overthinking"
      title={t('journal.empty.title')}
      description={t('journal.empty.description')}
    >
      {canWrite && (
        <Button
          label={t('journal.empty.action')}
          icon={Plus}
          onPress={() => navigation.navigate('NewEntry')}
        />
      )}
    </EmptyState>
  );
};

export default EntryListStatus;
