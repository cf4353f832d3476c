import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';

const ProgressScreen = () => <Screen header={<Header title="Progress" leading="none" />} />;

export default ProgressScreen;
