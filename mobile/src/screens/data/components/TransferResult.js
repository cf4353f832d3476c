import { useTranslation } from 'react-i18next';

import CompletionEmblem from '../../../components/CompletionEmblem.js';
import IconBadge from '../../../components/IconBadge.js';
import Notice from '../../../components/Notice.js';
import PageTitle from '../../../components/PageTitle.js';
import Stack from '../../../components/Stack.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';

/**
 * Shows `<textKey>.title` and `.description`, and a notice for each text in `warnings` that is set.
 * `icon` replaces the completion emblem where the user may still have to save a file.
 */
const TransferResult = ({ textKey, icon, warnings = [] }) => {
  const { t } = useTranslation();
  const title = t(`${textKey}.title`);
  useAnnouncement(title);

  return (
    <>
      {icon ? (
        <Stack align="center">
          <IconBadge icon={icon} size={88} />
        </Stack>
      ) : (
        <CompletionEmblem />
      )}
      <PageTitle isCentered title={title} description={t(`${textKey}.description`)} />
      {warnings.filter(Boolean).map((text) => (
        <Notice key={text} tone="spark" text={text} />
      ))}
    </>
  );
};

export default TransferResult;
