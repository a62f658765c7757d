import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from '../constants/routes.constants';
import HomeScreen from '../screens/Home/HomeScreen';
import PracticeScreen from '../screens/Practice/PracticeScreen';
import RoundsScreen from '../screens/Rounds/RoundsScreen';
import StatsScreen from '../screens/Stats/StatsScreen';
import YardageScreen from '../screens/Yardage/YardageScreen';
import FloatingTabBar from './FloatingTabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <FloatingTabBar {...tabBarProps} />;

const MainTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name={ROUTES.HOME} component={HomeScreen} />
    <Tabs.Screen name={ROUTES.PRACTICE} component={PracticeScreen} />
    <Tabs.Screen name={ROUTES.ROUNDS} component={RoundsScreen} />
    <Tabs.Screen name={ROUTES.STATS} component={StatsScreen} />
    <Tabs.Screen name={ROUTES.YARDAGE} component={YardageScreen} />
  </Tabs.Navigator>
);

export default MainTabs;
