import { ALWAYS_OPEN_HOURS, buildSmsUrl } from '@stillspark/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import Stack from '../../../components/Stack.js';
import CallButton from './CallButton.js';
import ContactButton from './ContactButton.js';

function describeHours({ openingHours, phoneNumber, smsNumber }, t) {
  if (openingHours === ALWAYS_OPEN_HOURS) return t('help.hours.alwaysOpen');
  return openingHours ?? t(phoneNumber || smsNumber ? 'help.hours.unknown' : 'help.hours.online');
}

/** One helpline with its hours and each way to reach it. The first way is the filled button. */
const Helpline = ({ helpline }) => {
  const { t } = useTranslation();
  const { name, note, phoneNumber, smsKeyword, smsNumber, url } = helpline;
  const detail = [describeHours(helpline, t), note].filter(Boolean).join(' · ');

  return (
    <Stack>
      <Stack gap="tiny">
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </Stack>
      <Stack gap="small">
        {phoneNumber && (
          <CallButton phoneNumber={phoneNumber} icon={Phone} style={styles.callButton} />
        )}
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

const styles = StyleSheet.create({ callButton: { paddingHorizontal: 0 } });

export default Helpline;
