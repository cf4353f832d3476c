import ExerciseCard from '../components/ExerciseCard.js';
import WhyItHelps from '../components/WhyItHelps.js';

/** `children` are the interaction, between the exercise text and the reason for it. */
const ExercisePage = ({ draft: { practice }, isHighlighted, children }) => (
  <>
    <ExerciseCard practice={practice} isHighlighted={isHighlighted} />
    {children}
    <WhyItHelps text={practice.whyItHelps} />
  </>
);

export default ExercisePage;
