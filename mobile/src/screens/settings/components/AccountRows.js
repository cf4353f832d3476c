import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Compass from 'lucide-react-native/icons/compass';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ErrorNotice from '../../../components/ErrorNotice.js';
import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { selectUser } from '../../../store/session/sessionSlice.js';
import { useVerificationResend } from '../../auth/hooks/useVerificationResend.js';

const AccountRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, isEmailVerified, hasPassword, focusAreas } = useSelector(selectUser);
  const resend = useVerificationResend(email);

  return (
    <>
      <RowGroup title={t('settings.account')}>
        <ListRow
          title={t('account.email.title')}
          detail={email}
          icon={Mail}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        {!isEmailVerified && (
          <ListRow
            title={t('account.email.unconfirmed')}
            detail={t('account.email.resend')}
            icon={CircleAlert}
            tone="spark"
            aria-busy={resend.isPending}
            onPress={resend.runAction}
          />
        )}
        <ListRow
          title={t(hasPassword ? 'account.password.change' : 'account.password.add')}
          icon={Lock}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          title={t('account.focusAreas.title')}
          detail={focusAreas.map((area) => t(`account.focusAreas.${area}.title`)).join(', ')}
          icon={Compass}
          onPress={() => navigation.navigate('FocusAreas')}
        />
      </RowGroup>
      <ErrorNotice errorCode={resend.errorCode} onRetry={resend.runAction} />
    </>
  );
};

export default AccountRows;
