import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet.js';
import Notice from './Notice.js';

const RestoredDraftNotice = ({ onDiscard }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Notice
        text={t('common.draft.restored')}
        actionLabel={t('common.draft.discard.action')}
        onAction={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('common.draft.discard.title')}
          message={t('common.draft.discard.message')}
          confirmLabel={t('common.draft.discard.confirm')}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default RestoredDraftNotice;
