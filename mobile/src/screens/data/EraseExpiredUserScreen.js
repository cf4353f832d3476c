import Trash from 'lucide-react-native/icons/trash';
import { useDispatch } from 'react-redux';

import { removeSharedFiles } from '../../store/dataTransferThunks.js';
import { eraseExpiredUser } from '../../store/session/sessionThunks.js';
import LockedConfirmation from '../appLock/components/LockedConfirmation.js';

const EraseExpiredUserScreen = ({ route }) => {
  const dispatch = useDispatch();
  const { id, email } = route.params.expiredUser;

  async function eraseWriting() {
    await dispatch(eraseExpiredUser(id));
    // An export made just before the erasure holds the same writing as plain text.
    await dispatch(removeSharedFiles());
  }

  return (
    <LockedConfirmation
      textKey="data.erase"
      textValues={{ email }}
      icon={Trash}
      tone="danger"
      userId={id}
      onConfirm={eraseWriting}
    />
  );
};

export default EraseExpiredUserScreen;
