import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import SignOutSheet from './SignOutSheet.js';

const SignOutRow = () => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('account.signOut.title')}
        icon={DoorOpen}
        tone="neutral"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default SignOutRow;
