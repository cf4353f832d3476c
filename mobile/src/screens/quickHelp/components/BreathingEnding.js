import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Icon from '../../../components/Icon.js';
import Stack from '../../../components/Stack.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { useTheme } from '../../../theme/useTheme.js';
import BreathingCircle from './BreathingCircle.js';

const BreathingEnding = ({ onRepeat }) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const [pageName, setPageName] = useState('finished');
  const title = t(`help.breathing.${pageName}.title`);
  useAnnouncement(title);

  // The background is dark in both themes, so the first button takes the theme's lighter fill.
  const buttonVariants = [isDark ? 'primary' : 'secondary', 'onGradient', 'onGradientText'];
  const actionsByPage = {
    finished: [
      { label: t('common.done'), onPress: navigation.goBack },
      { label: t('help.breathing.repeat'), onPress: onRepeat },
      { label: t('help.breathing.stillHard'), onPress: () => setPageName('needsMore') },
    ],
    needsMore: [
      { label: t('help.breathing.talk'), onPress: () => navigation.replace('HelpResources') },
      { label: t('help.breathing.tryGrounding'), onPress: () => navigation.replace('Grounding') },
    ],
  };

  return (
    <>
      <Stack style={styles.message}>
        {!isCompact && (
          <BreathingCircle expansion={0.5}>
            <Icon icon={pageName === 'finished' ? Check : Heart} color="onGradient" size={56} />
          </BreathingCircle>
        )}
        <AppText role="heading" variant="display" color="onGradient" isCentered>
          {title}
        </AppText>
        <AppText color="onGradientSecondary" isCentered>
          {t(`help.breathing.${pageName}.description`)}
        </AppText>
      </Stack>
      <Stack gap="small">
        {actionsByPage[pageName].map((action, index) => (
          <Button key={action.label} variant={buttonVariants[index]} {...action} />
        ))}
      </Stack>
    </>
  );
};

const styles = StyleSheet.create({ message: { flexGrow: 1, justifyContent: 'center' } });

export default BreathingEnding;
