import { buildCallUrl } from '@stillspark/core';
import { useTranslation } from 'react-i18next';

import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import ContactButton from './ContactButton.js';

const CallButton = ({ phoneNumber, ...buttonProps }) => {
  const { t } = useTranslation();
  const label = t('help.contact.call', { number: phoneNumber });
  // Large text would otherwise wrap between the number's groups of digits.
  const isNumberOnOwnLine = useIsCompactLayout() && /[ -]/.test(phoneNumber);

  return (
    <ContactButton
      channel="call"
      label={isNumberOnOwnLine ? label.replace(` ${phoneNumber}`, `\n${phoneNumber}`) : label}
      accessibilityLabel={label}
      url={buildCallUrl(phoneNumber)}
      address={phoneNumber}
      {...buttonProps}
    />
  );
};

export default CallButton;
