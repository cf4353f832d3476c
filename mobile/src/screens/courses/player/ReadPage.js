import Card from '../../../components/Card.js';
import MarkdownText from '../../../components/MarkdownText.js';
import ReviewCredit from '../../../components/ReviewCredit.js';
import CaptionedTitle from '../components/CaptionedTitle.js';

const ReadPage = ({ courseTitle, step }) => (
  <>
    <Card>
      <CaptionedTitle caption={courseTitle} title={step.title} />
      <MarkdownText markdown={step.body} />
    </Card>
    <ReviewCredit item={step} />
  </>
);

export default ReadPage;
