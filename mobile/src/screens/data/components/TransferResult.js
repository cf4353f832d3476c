import { useTranslation } from 'react-i18next';

import CompletionEmblem from '../../../components/CompletionEmblem.js';
import Notice from '../../../components/Notice.js';
import PageTitle from '../../../components/PageTitle.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';

/** Shows `<textKey>.title` and `.description`, and a notice for each text in `warnings` that is set. */
const TransferResult = ({ textKey, icon, warnings = [] }) => {
  const { t } = useTranslation();
  const title = t(`${textKey}.title`);
  useAnnouncement(title);

  return (
    <>
      <CompletionEmblem icon={icon} />
      <PageTitle isCentered title={title} description={t(`${textKey}.description`)} />
      {warnings.filter(Boolean).map((text) => (
        <Notice key={text} tone="spark" text={text} />
      ))}
    </>
  );
};

export default TransferResult;
