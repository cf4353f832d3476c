import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import CoachScreen from '../screens/coach/CoachScreen.js';
import CoursesScreen from '../screens/courses/CoursesScreen.js';
import HomeScreen from '../screens/home/HomeScreen.js';
import JournalScreen from '../screens/journal/JournalScreen.js';
import ProgressScreen from '../screens/progress/ProgressScreen.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();

/** A tab is mounted on its first visit, so a launch renders only Home. */
const MainTabs = () => (
  <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tabs.Screen name="Home" component={HomeScreen} />
    <Tabs.Screen name="Courses" component={CoursesScreen} />
    <Tabs.Screen name="Coach" component={CoachScreen} />
    <Tabs.Screen name="Journal" component={JournalScreen} />
    <Tabs.Screen name="Progress" component={ProgressScreen} />
  </Tabs.Navigator>
);

export default MainTabs;
