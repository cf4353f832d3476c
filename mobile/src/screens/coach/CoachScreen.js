import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';

const CoachScreen = () => <Screen header={<Header title="Coach" leading="none" />} />;

export default CoachScreen;
