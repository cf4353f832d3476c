import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import IconBadge from '../../../components/IconBadge.js';
import Notice from '../../../components/Notice.js';
import PageTitle from '../../../components/PageTitle.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { refreshAccount } from '../../../store/session/accountThunks.js';
import { updateGuardianEmail } from '../../../store/session/profileThunks.js';
import { selectUser } from '../../../store/session/sessionSlice.js';
import GuardianEmailSheet from './GuardianEmailSheet.js';

const ConsentStatusCard = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { guardianEmail, isConsentDeclined, isGuardianEmailLocked } = useSelector(selectUser);
  const [resultText, setResultText] = useState(null);
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  const textKey = isConsentDeclined ? 'auth.consent.declined' : 'auth.consent.pending';
  useAnnouncement(t(`${textKey}.heading`));

  const request = useAsyncAction(async (thunk, successText) => {
    setResultText(null);
    await dispatch(thunk);
    setResultText(successText);
  });

  return (
    <Card>
      <IconBadge
        icon={isConsentDeclined ? Heart : Mail}
        tone={isConsentDeclined ? 'emotions' : 'primary'}
        size={56}
      />
      <PageTitle
        title={t(`${textKey}.heading`)}
        description={t(`${textKey}.description`, { guardianEmail })}
      />
      <ErrorNotice errorCode={request.errorCode} />
      {resultText && <Notice text={resultText} isAnnounced />}
      <Button
        label={t('auth.consent.check')}
        isBusy={request.isPending}
        onPress={() => request.runAction(refreshAccount(), t('auth.consent.stillPending'))}
      />
      <ChipGroup justify="center">
        <Chip
          label={t('auth.consent.resend')}
          tone="primary"
          onPress={() => request.runAction(updateGuardianEmail(guardianEmail), t('auth.mailSent'))}
        />
        {!isGuardianEmailLocked && (
          <Chip
            label={t('auth.consent.correct')}
            tone="primary"
            onPress={() => setIsEditingEmail(true)}
          />
        )}
      </ChipGroup>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('auth.consent.purgeNote')}
      </AppText>
      {isEditingEmail && (
        <GuardianEmailSheet currentEmail={guardianEmail} onClose={() => setIsEditingEmail(false)} />
      )}
    </Card>
  );
};

export default ConsentStatusCard;
