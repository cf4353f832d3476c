import AppText from '../../../components/AppText.js';
import Header from '../../../components/Header.js';
import Logo from '../../../components/Logo.js';
import Screen from '../../../components/Screen.js';
import Stack from '../../../components/Stack.js';
import { useIsTallWindow } from '../hooks/useIsTallWindow.js';

/** The dark screen around a PIN pad. */
const PinLayout = ({ leading, onLeadingPress, title, description, children }) => {
  const hasLogo = useIsTallWindow();

  return (
    <Screen
      gradient="breathingGradient"
      isCentered
      header={<Header variant="onDark" leading={leading} onLeadingPress={onLeadingPress} />}
    >
      <Stack gap="gutter">
        <Stack gap="small">
          {hasLogo && <Logo size={72} hasBackground={false} />}
          <AppText role="heading" variant="title" color="onGradient" isCentered>
            {title}
          </AppText>
          {description && (
            <AppText color="onGradientSecondary" isCentered>
              {description}
            </AppText>
          )}
        </Stack>
        {children}
      </Stack>
    </Screen>
  );
};

export default PinLayout;
