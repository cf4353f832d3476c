import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';
import Card from './Card.js';
import PageTitle from './PageTitle.js';

/** A form's heading, fields and buttons on one card. */
const FormCard = ({ title, description, children }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Card style={styles.card}>
      <PageTitle title={title} description={description} />
      {children}
    </Card>
  );
};

const createStyles = ({ spacing }) => StyleSheet.create({ card: { gap: spacing.large } });

export default FormCard;
