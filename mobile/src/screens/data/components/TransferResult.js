import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.js';
import Notice from '../../../components/Notice.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';

/** Shows `<textKey>.title` and `.description`, and a notice for each text in `warnings` that is set. */
const TransferResult = ({ textKey, icon, tone, warnings = [] }) => {
  const { t } = useTranslation();
  const title = t(`${textKey}.title`);
  useAnnouncement(title);

  return (
    <>
      <EmptyState icon={icon} tone={tone} title={title} description={t(`${textKey}.description`)} />
      {warnings.filter(Boolean).map((text) => (
        <Notice key={text} tone="spark" text={text} />
      ))}
    </>
  );
};

export default TransferResult;
