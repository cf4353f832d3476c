import { ALWAYS_OPEN_HOURS, buildSmsUrl } from '@stillspark/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import AppText from '../../../components/AppText.js';
import Stack from '../../../components/Stack.js';
import CallButton from './CallButton.js';
import ContactButton from './ContactButton.js';

/** One helpline with its hours and each way to reach it. The first way is the filled button. */
const Helpline = ({ helpline }) => {
  const { t } = useTranslation();
  const { name, note, openingHours, phoneNumber, smsKeyword, smsNumber, url } = helpline;
  const hoursText = openingHours === ALWAYS_OPEN_HOURS ? t('help.hours.alwaysOpen') : openingHours;

  return (
    <Stack>
      <Stack gap="tiny">
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {[hoursText ?? t('help.hours.unknown'), note].filter(Boolean).join(' · ')}
        </AppText>
      </Stack>
      <Stack gap="small">
        {phoneNumber && <CallButton phoneNumber={phoneNumber} icon={Phone} />}
        {smsNumber && (
          <ContactButton
            channel="text"
            label={t(smsKeyword ? 'help.contact.textKeyword' : 'help.contact.text', {
              keyword: smsKeyword,
              number: smsNumber,
            })}
            icon={MessageCircle}
            variant={phoneNumber ? 'secondary' : 'primary'}
            url={buildSmsUrl(helpline, Platform.OS)}
            address={smsNumber}
          />
        )}
        {url && (
          <ContactButton
            channel="open"
            label={t('help.contact.open')}
            accessibilityLabel={[t('help.contact.open'), name]}
            icon={ExternalLink}
            variant={phoneNumber || smsNumber ? 'text' : 'primary'}
            url={url}
            address={url}
          />
        )}
      </Stack>
    </Stack>
  );
};

export default Helpline;
