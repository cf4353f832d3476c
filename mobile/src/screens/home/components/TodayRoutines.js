const TodayRoutines = () => null;

export default TodayRoutines;
