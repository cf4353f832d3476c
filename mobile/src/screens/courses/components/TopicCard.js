import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.js';
import { getContentIcon } from '../../../components/contentIcons.js';
import Icon from '../../../components/Icon.js';
import Stack from '../../../components/Stack.js';
import { useTheme, useThemedStyles } from '../../../theme/useTheme.js';

/** A card under a band with the icon and the topic colour of `item`, a course or an article. */
const TopicCard = ({ item, style, children, ...cardProps }) => {
  const { foreground, tint } = useTheme().tones[item.topic];
  const styles = useThemedStyles(createStyles);

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <View style={[styles.band, { backgroundColor: tint }]}>
        <View style={[styles.circle, styles.largeCircle, { backgroundColor: foreground }]} />
        <View style={[styles.circle, styles.smallCircle, { backgroundColor: foreground }]} />
        <Icon icon={getContentIcon(item.icon)} color={foreground} size={44} />
      </View>
      <Stack gap="small" style={styles.content}>
        {children}
      </Stack>
    </Card>
  );
};

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    card: { gap: 0, padding: 0 },
    band: {
      overflow: 'hidden',
      padding: spacing.gutter,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    circle: { position: 'absolute', aspectRatio: 1, borderRadius: '50%', opacity: 0.12 },
    largeCircle: { top: -48, right: -36, width: 148 },
    smallCircle: { top: 38, right: 68, width: 84 },
    content: { padding: spacing.gutter, paddingTop: spacing.large },
  });

export default TopicCard;
