import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Header from '../../../components/Header.js';
import IconBadge from '../../../components/IconBadge.js';
import PageTitle from '../../../components/PageTitle.js';
import Screen from '../../../components/Screen.js';
import { useToast } from '../../../components/ToastProvider.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import LockCheck from './LockCheck.js';

/**
 * A screen that checks the lock and then asks before `onConfirm` runs. `textKey` has the texts
 * `header`, `title`, `description` (with `textValues`), `confirm` and `done`.
 */
const LockedConfirmation = ({ textKey, textValues, icon, tone = 'primary', userId, onConfirm }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    showToast({ text: t(`${textKey}.done`) });
    navigation.goBack();
  });

  const footer = (
    <>
      <ErrorNotice errorCode={confirmation.errorCode} />
      <Button
        label={t(`${textKey}.confirm`)}
        variant={tone}
        isBusy={confirmation.isPending}
        onPress={confirmation.runAction}
      />
      <Button label={t('common.cancel')} variant="text" onPress={navigation.goBack} />
    </>
  );

  return (
    <LockCheck userId={userId}>
      <Screen header={<Header title={t(`${textKey}.header`)} />} footer={footer}>
        <Card>
          <IconBadge icon={icon} tone={tone} size={56} />
          <PageTitle
            title={t(`${textKey}.title`)}
            description={t(`${textKey}.description`, textValues)}
          />
        </Card>
      </Screen>
    </LockCheck>
  );
};

export default LockedConfirmation;
