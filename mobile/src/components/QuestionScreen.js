import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useHardwareBack } from '../hooks/useHardwareBack.js';
import Header from './Header.js';
import PageTitle from './PageTitle.js';
import Screen from './Screen.js';
import SegmentBar from './SegmentBar.js';
import Stack from './Stack.js';

/** One page of a flow that asks one question a page. `onPreviousPage` is null on the first. */
const QuestionScreen = ({
  title,
  description,
  pageIndex,
  pageCount,
  leading,
  onPreviousPage,
  footer,
  children,
}) => {
  const { t } = useTranslation();
  useHardwareBack(onPreviousPage);
  useAnnouncement(title);

  return (
    <Screen
      gradient="practiceGradient"
      pageKey={pageIndex}
      header={<Header variant="plain" leading={leading} onLeadingPress={onPreviousPage} />}
      footer={footer}
    >
      <Stack gap="section">
        <SegmentBar
          label={t('auth.pageProgress', { pageNumber: pageIndex + 1, pageCount })}
          segmentCount={pageCount}
          filledCount={pageIndex + 1}
        />
        <PageTitle title={title} description={description} />
      </Stack>
      {children}
    </Screen>
  );
};

export default QuestionScreen;
