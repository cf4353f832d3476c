import Card from '../../../components/Card.js';
import RichText from '../../../components/RichText.js';
import ReviewCredit from '../../../components/ReviewCredit.js';
import CaptionedTitle from '../components/CaptionedTitle.js';

const ReadPage = ({ courseTitle, step }) => (
  <>
    <Card>
      <CaptionedTitle caption={courseTitle} title={step.title} />
      <RichText nodes={step.bodyNodes} />
    </Card>
    <ReviewCredit item={step} />
  </>
);

export default ReadPage;
