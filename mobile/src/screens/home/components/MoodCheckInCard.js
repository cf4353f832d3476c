const MoodCheckInCard = () => null;

export default MoodCheckInCard;
