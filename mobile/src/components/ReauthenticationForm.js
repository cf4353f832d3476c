import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useFormAction } from '../hooks/useFormAction.js';
import { useIsHiddenByLock } from '../hooks/useIsHiddenByLock.js';
import { reauthenticateUser, requestReauthenticationLink } from '../store/session/authThunks.js';
import { selectPendingSignInToken, takePendingSignInToken } from '../store/session/linkThunks.js';
import { selectUser } from '../store/session/sessionSlice.js';
import Button from './Button.js';
import ErrorNotice from './ErrorNotice.js';
import Notice from './Notice.js';
import PasswordField from './PasswordField.js';
import Stack from './Stack.js';

/** Has the signed-in user sign in again, by password or mailed link, then calls `onSuccess`. */
const ReauthenticationForm = ({ onSuccess }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { hasPassword } = useSelector(selectUser);
  const pendingToken = useSelector(selectPendingSignInToken);
  const isHiddenByLock = useIsHiddenByLock();
  const [password, setPassword] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);

  const form = useFormAction(['password'], async (proof) => {
    await dispatch(reauthenticateUser(proof));
    await onSuccess();
  });
  const linkRequest = useAsyncAction(async () => {
    form.clearError();
    setIsLinkSent(false);
    await dispatch(requestReauthenticationLink());
    setIsLinkSent(true);
  });
  const submitPassword = () => form.runAction({ password });

  const redeemPendingToken = useEffectEvent(() => {
    const linkToken = dispatch(takePendingSignInToken());
    if (linkToken !== null) form.runAction({ linkToken });
  });
  useEffect(() => {
    // A form behind the lock leaves the token to the lock screen's own form.
    if (!isHiddenByLock) redeemPendingToken();
  }, [isHiddenByLock, pendingToken]);

  return (
    <Stack>
      {hasPassword && (
        <PasswordField
          value={password}
          errorCode={form.getFieldErrorCode('password')}
          returnKeyType="go"
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
      )}
      <ErrorNotice errorCode={form.formErrorCode ?? linkRequest.errorCode} />
      {hasPassword && (
        <Button
          label={t('auth.reauthentication.confirm')}
          isBusy={form.isPending}
          onPress={submitPassword}
        />
      )}
      {isLinkSent && <Notice text={t('auth.reauthentication.linkSent')} icon={Mail} isAnnounced />}
      <Button
        label={t('auth.requestLink')}
        variant={hasPassword ? 'text' : 'primary'}
        isBusy={linkRequest.isPending || (!hasPassword && form.isPending)}
        onPress={linkRequest.runAction}
      />
    </Stack>
  );
};

export default ReauthenticationForm;
