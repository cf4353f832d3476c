import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import IconBadge from '../../../components/IconBadge.js';
import PageTitle from '../../../components/PageTitle.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useTheme, useThemedStyles } from '../../../theme/useTheme.js';

const SenseCard = ({ sense: { name, itemCount, icon, tone } }) => {
  const { t } = useTranslation();
  const { foreground } = useTheme().tones[tone];
  const styles = useThemedStyles(createStyles);
  const title = t(`help.grounding.senses.${name}.title`);
  useAnnouncement(title);

  return (
    <Card accessible tabIndex={0} style={styles.card}>
      <Stack aria-hidden gap="small" align="center">
        <AppText variant="numeral" style={{ color: foreground }}>
          {itemCount}
        </AppText>
        <Row gap="tiny">
          {Array.from({ length: itemCount }, (_, index) => (
            <IconBadge key={index} icon={icon} tone={tone} />
          ))}
        </Row>
      </Stack>
      <PageTitle title={title} description={t(`help.grounding.senses.${name}.hint`)} isCentered />
    </Card>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center', gap: spacing.section } });

export default SenseCard;
