import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';

const TagList = ({ tags }) =>
  tags.length > 0 && (
    <Row gap="tiny" isWrapping>
      {tags.map((tag) => (
        <Pill key={tag} text={tag} isSmall />
      ))}
    </Row>
  );

export default TagList;
