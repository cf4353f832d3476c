import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';

/** Each of `tags` holds the props of a Pill. */
const TagRow = ({ tags }) => (
  <Row gap="small" isWrapping>
    {tags.map((tag) => (
      <Pill key={tag.text} isSmall {...tag} />
    ))}
  </Row>
);

export default TagRow;
