const TodayStepCard = () => null;

export default TodayStepCard;
