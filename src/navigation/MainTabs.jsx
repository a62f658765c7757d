import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from '../constants/routes.constants';
import PracticeScreen from '../screens/Practice/PracticeScreen';
import RoundsScreen from '../screens/Rounds/RoundsScreen';
import FloatingTabBar from './FloatingTabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <FloatingTabBar {...tabBarProps} />;

const MainTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name={ROUTES.PRACTICE} component={PracticeScreen} />
    <Tabs.Screen name={ROUTES.ROUNDS} component={RoundsScreen} />
  </Tabs.Navigator>
);

export default MainTabs;
