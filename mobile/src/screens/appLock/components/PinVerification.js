import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useErrorText } from '../../../hooks/useErrorText.js';
import { useMountEffect } from '../../../hooks/useMountEffect.js';
import { verifyBiometrics, verifyPin } from '../../../store/appLock/appLockThunks.js';
import { usePinDelayMinutes } from '../hooks/usePinDelayMinutes.js';
import PinPad from './PinPad.js';

/** Checks the PIN or biometrics for `lock`. `userId` is its owner, by default the signed-in user. */
const PinVerification = ({ lock, userId, onSuccess }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const delayMinutes = usePinDelayMinutes(lock);

  const pinCheck = useAsyncAction(async (pin) => {
    await dispatch(verifyPin(pin, userId));
    onSuccess();
  });
  const biometricCheck = useAsyncAction(async () => {
    const promptTexts = {
      promptMessage: t('appLock.biometrics.prompt'),
      cancelLabel: t('appLock.biometrics.cancel'),
    };
    if (await dispatch(verifyBiometrics(promptTexts, userId))) onSuccess();
  });
  const errorText = useErrorText(pinCheck.errorCode ?? biometricCheck.errorCode);

  useMountEffect(() => {
    // A match cancels a pending reset, so the owner gets to read about the reset first.
    if (lock.isBiometricsEnabled && lock.resetRequestTimestamp === null) biometricCheck.runAction();
  });

  return (
    <PinPad
      errorText={delayMinutes > 0 ? t('appLock.delay', { count: delayMinutes }) : errorText}
      isDisabled={delayMinutes > 0}
      onSubmit={pinCheck.runAction}
      onUseBiometrics={lock.isBiometricsEnabled ? biometricCheck.runAction : undefined}
    />
  );
};

export default PinVerification;
