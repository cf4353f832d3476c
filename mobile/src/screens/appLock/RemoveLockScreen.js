import LockOpen from 'lucide-react-native/icons/lock-open';
import { useDispatch } from 'react-redux';

import { removeLock } from '../../store/appLock/appLockThunks.js';
import LockedConfirmation from './components/LockedConfirmation.js';

const RemoveLockScreen = () => {
  const dispatch = useDispatch();

  return (
    <LockedConfirmation
      textKey="appLock.remove"
      icon={LockOpen}
      onConfirm={() => dispatch(removeLock())}
    />
  );
};

export default RemoveLockScreen;
