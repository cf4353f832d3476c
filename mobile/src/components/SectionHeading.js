import AppText from './AppText.js';
import Row from './Row.js';

/** `children` are controls at the trailing edge. */
const SectionHeading = ({ title, children }) => (
  <Row gap="small" justify="space-between" isWrapping>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    {children}
  </Row>
);

export default SectionHeading;
