import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Pill from './Pill.js';
import Row from './Row.js';
import Stack from './Stack.js';

/** A gradient card that is one control: a caption and a title beside the name of its action. */
const BannerCard = ({ gradient, caption, title, actionLabel, actionIcon, onPress, children }) => {
  const isCompact = useIsCompactLayout();
  const Layout = isCompact ? Stack : Row;

  return (
    <Card gradient={gradient} label={[caption, title, actionLabel]} onPress={onPress}>
      <Layout>
        <Stack gap="tiny" isFlexible={!isCompact}>
          <AppText variant="caption" color="onGradientSecondary">
            {caption}
          </AppText>
          <AppText variant="heading" color="onGradient">
            {title}
          </AppText>
        </Stack>
        <Pill text={actionLabel} icon={actionIcon} tone="onGradient" />
      </Layout>
      {children}
    </Card>
  );
};

export default BannerCard;
