import AppText from './AppText.js';
import Stack from './Stack.js';

/** The large question or statement that opens a page. */
const PageTitle = ({ title, description, isCentered = false }) => (
  <Stack gap="small">
    <AppText role="heading" variant="title" isCentered={isCentered}>
      {title}
    </AppText>
    {description && (
      <AppText color="textSecondary" isCentered={isCentered}>
        {description}
      </AppText>
    )}
  </Stack>
);

export default PageTitle;
