import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Sheet from '../../../components/Sheet.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { signOut } from '../../../store/session/sessionThunks.js';

const SignOutSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const signOutAction = useAsyncAction(() => dispatch(signOut({ shouldErase: false })));

  function openErasure() {
    onClose();
    navigation.navigate('EraseWriting');
  }

  return (
    <Sheet title={t('account.signOut.heading')} onClose={onClose}>
      <AppText color="textSecondary">{t('account.signOut.description')}</AppText>
      <ErrorNotice errorCode={signOutAction.errorCode} />
      <Button
        label={t('account.signOut.keep')}
        isBusy={signOutAction.isPending}
        onPress={signOutAction.runAction}
      />
      <Button label={t('account.signOut.erase')} variant="dangerText" onPress={openErasure} />
    </Sheet>
  );
};

export default SignOutSheet;
