import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';

const WelcomeScreen = () => <Screen header={<Header title="Welcome" leading="none" />} />;

export default WelcomeScreen;
