import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Stack from '../../../components/Stack.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';

/**
 * Opens `url`. When no app handles it, shows `address` as text to dial, type or copy.
 * `channel` is 'call', 'text' or 'open'.
 */
const ContactButton = ({ channel, url, address, icon, ...buttonProps }) => {
  const { t } = useTranslation();
  const { links } = useDevice();
  const isCompact = useIsCompactLayout();
  const opening = useAsyncAction(() => links.openUrl(url));
  const fallbackText = opening.errorCode && t(`help.contact.${channel}Fallback`);
  useAnnouncement(fallbackText && `${fallbackText} ${address}`);

  return (
    <>
      <Button icon={!isCompact && icon} onPress={opening.runAction} {...buttonProps} />
      {fallbackText && (
        <Stack gap="tiny" role="alert" accessible style={styles.fallback}>
          <AppText variant="detail" color="textSecondary">
            {fallbackText}
          </AppText>
          <AppText variant="heading" selectable>
            {address}
          </AppText>
        </Stack>
      )}
    </>
  );
};

const styles = StyleSheet.create({ fallback: { width: '100%' } });

export default ContactButton;
