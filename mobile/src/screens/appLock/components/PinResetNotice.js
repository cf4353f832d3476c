import { getPinResetDelayMs, HOUR_MS } from '@stillspark/core';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Notice from '../../../components/Notice.js';
import Stack from '../../../components/Stack.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { completePinReset } from '../../../store/appLock/appLockThunks.js';
import { selectTimestamp } from '../../../store/clockSlice.js';

const PinResetNotice = ({ lock }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hourCount = Math.ceil(getPinResetDelayMs(lock, useSelector(selectTimestamp)) / HOUR_MS);
  const completion = useAsyncAction(() => dispatch(completePinReset()));
  const isReady = hourCount === 0;

  return (
    <Stack gap="small">
      <Notice
        icon={Clock}
        text={isReady ? t('appLock.reset.ready') : t('appLock.reset.pending', { count: hourCount })}
      />
      <ErrorNotice errorCode={completion.errorCode} />
      {isReady && (
        <Button
          label={t('appLock.reset.complete')}
          variant="onGradient"
          isBusy={completion.isPending}
          onPress={completion.runAction}
        />
      )}
    </Stack>
  );
};

export default PinResetNotice;
