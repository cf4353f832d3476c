import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Stack from '../../../components/Stack.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useMountEffect } from '../../../hooks/useMountEffect.js';
import { refreshContent } from '../../../store/content/contentThunks.js';

/** Stands where content is not on the phone yet, and fetches it. `subject` is 'courses', 'learn' or 'step'. */
const ContentDownload = ({ subject }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const download = useAsyncAction(() => dispatch(refreshContent()));
  useMountEffect(download.runAction);

  return (
    <Stack>
      <EmptyState
        icon={BookOpen}
        title={t(`courses.download.titles.${subject}`)}
        description={t('courses.download.description')}
      />
      <ErrorNotice errorCode={download.errorCode} />
      <Button
        label={t(download.isPending ? 'courses.download.pending' : 'common.retry')}
        variant="secondary"
        isBusy={download.isPending}
        onPress={download.runAction}
      />
    </Stack>
  );
};

export default ContentDownload;
