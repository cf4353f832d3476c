import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useDispatch } from 'react-redux';

import { setIsBiometricsEnabled } from '../../store/appLock/appLockThunks.js';
import LockedConfirmation from './components/LockedConfirmation.js';

const EnableBiometricsScreen = () => {
  const dispatch = useDispatch();

  return (
    <LockedConfirmation
      textKey="appLock.enableBiometrics"
      icon={FingerprintPattern}
      onConfirm={() => dispatch(setIsBiometricsEnabled(true))}
    />
  );
};

export default EnableBiometricsScreen;
