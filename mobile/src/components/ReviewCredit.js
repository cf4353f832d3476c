import { useTranslation } from 'react-i18next';

import { formatDate } from '../locales/formatDate.js';
import AppText from './AppText.js';

/** Names the reviewer of a content `item`. It renders nothing for an item that has none. */
const ReviewCredit = ({ item: { reviewedBy, reviewedOn } }) => {
  const { t } = useTranslation();
  if (!reviewedBy) return null;

  return (
    <AppText variant="caption" color="textMuted" isCentered>
      {t('learn.reviewCredit', { reviewedBy, date: formatDate(reviewedOn, 'medium') })}
    </AppText>
  );
};

export default ReviewCredit;
