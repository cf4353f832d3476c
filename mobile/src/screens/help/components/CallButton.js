import { buildCallUrl } from '@stillspark/core';
import { useTranslation } from 'react-i18next';

import ContactButton from './ContactButton.js';

const CallButton = ({ phoneNumber, ...buttonProps }) => {
  const { t } = useTranslation();

  return (
    <ContactButton
      channel="call"
      label={t('help.contact.call', { number: phoneNumber })}
      url={buildCallUrl(phoneNumber)}
      address={phoneNumber}
      {...buttonProps}
    />
  );
};

export default CallButton;
