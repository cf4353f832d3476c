import ExerciseCard from '../components/ExerciseCard.js';
import WhyItHelps from '../components/WhyItHelps.js';

/** `children` are the interaction, between the exercise text and the reason for it. */
const ExercisePage = ({ draft: { practice }, children }) => (
  <>
    <ExerciseCard practice={practice} />
    {children}
    <WhyItHelps text={practice.whyItHelps} />
  </>
);

export default ExercisePage;
