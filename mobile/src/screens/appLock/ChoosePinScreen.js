import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useToast } from '../../components/ToastProvider.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { setPin } from '../../store/appLock/appLockThunks.js';
import LockCheck from './components/LockCheck.js';
import PinLayout from './components/PinLayout.js';
import PinPad from './components/PinPad.js';

const NewPinForm = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [firstPin, setFirstPin] = useState(null);
  const [isMismatch, setIsMismatch] = useState(false);
  const isConfirming = firstPin !== null;
  const textKey = isConfirming ? 'appLock.confirmPin' : 'appLock.choosePin';
  const showFirstPage = isConfirming ? () => setFirstPin(null) : null;
  useHardwareBack(showFirstPage);
  useAnnouncement(isConfirming && t('appLock.confirmPin.title'));

  const submission = useAsyncAction(async (pin) => {
    setIsMismatch(isConfirming && pin !== firstPin);
    if (pin !== firstPin) return setFirstPin(isConfirming ? null : pin);
    await dispatch(setPin(pin));
    showToast({ text: t('appLock.pinSaved') });
    navigation.goBack();
  });
  const errorText = useErrorText(isMismatch ? 'pin_mismatch' : submission.errorCode);

  return (
    <PinLayout
      title={t(`${textKey}.title`)}
      description={t(`${textKey}.description`)}
      onLeadingPress={showFirstPage}
    >
      <PinPad key={textKey} errorText={errorText} onSubmit={submission.runAction} />
    </PinLayout>
  );
};

const ChoosePinScreen = () => (
  <LockCheck>
    <NewPinForm />
  </LockCheck>
);

export default ChoosePinScreen;
