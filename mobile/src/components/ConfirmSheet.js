import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../hooks/useAsyncAction.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ErrorNotice from './ErrorNotice.js';
import Sheet from './Sheet.js';

/** Asks before an action that cannot be undone. It closes once `onConfirm` has resolved. */
const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <ErrorNotice errorCode={confirmation.errorCode} />
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isBusy={confirmation.isPending}
        onPress={confirmation.runAction}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Sheet>
  );
};

export default ConfirmSheet;
