import AppText from '../../../components/AppText.js';
import Stack from '../../../components/Stack.js';

const CaptionedTitle = ({ caption, title, variant = 'title' }) => (
  <Stack gap="tiny">
    <AppText variant="label" color="primary">
      {caption}
    </AppText>
    <AppText role="heading" variant={variant}>
      {title}
    </AppText>
  </Stack>
);

export default CaptionedTitle;
