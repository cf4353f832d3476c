import { useTranslation } from 'react-i18next';

import ErrorNotice from '../../../components/ErrorNotice.js';
import LoadingIndicator from '../../../components/LoadingIndicator.js';
import Notice from '../../../components/Notice.js';
import RecordsNotice from '../../../components/RecordsNotice.js';
import Stack from '../../../components/Stack.js';

/** What follows the oldest loaded item. `pages` comes from useRecordPages. */
const PagingStatus = ({ pages, unreadableTextKey }) => {
  const { t } = useTranslation();

  return (
    <Stack>
      <RecordsNotice />
      {pages.unreadableCount > 0 && (
        <Notice tone="spark" text={t(unreadableTextKey, { count: pages.unreadableCount })} />
      )}
      <ErrorNotice errorCode={pages.errorCode} onRetry={pages.loadNextPage} />
      {pages.isLoading && <LoadingIndicator />}
    </Stack>
  );
};

export default PagingStatus;
