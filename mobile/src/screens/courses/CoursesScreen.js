import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';

const CoursesScreen = () => <Screen header={<Header title="Courses" leading="none" />} />;

export default CoursesScreen;
