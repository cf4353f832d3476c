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
        text={t('journal.editor.restored')}
        actionLabel={t('journal.editor.discard.action')}
        onAction={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('journal.editor.discard.title')}
          message={t('journal.editor.discard.message')}
          confirmLabel={t('journal.editor.discard.confirm')}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default RestoredDraftNotice;
