import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { ROUTES } from '../constants/routes.constants';
import BallEditScreen from '../screens/Practice/BallEditScreen';
import BallListScreen from '../screens/Practice/BallListScreen';
import JournalScreen from '../screens/Practice/JournalScreen';
import LoggerScreen from '../screens/Practice/LoggerScreen';
import NewSessionScreen from '../screens/Practice/NewSessionScreen';
import SessionDetailScreen from '../screens/Practice/SessionDetailScreen';
import HandicapScreen from '../screens/Rounds/HandicapScreen';
import RoundSetupScreen from '../screens/Rounds/RoundSetupScreen';
import RoundSummaryScreen from '../screens/Rounds/RoundSummaryScreen';
import ScorecardScreen from '../screens/Rounds/ScorecardScreen';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();

const RootStack = () => {
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name={ROUTES.TABS} component={MainTabs} />

      <Stack.Screen name={ROUTES.NEW_SESSION} component={NewSessionScreen} />
      <Stack.Screen name={ROUTES.LOGGER} component={LoggerScreen} />
      <Stack.Screen name={ROUTES.BALL_LIST} component={BallListScreen} />
      <Stack.Screen name={ROUTES.BALL_EDIT} component={BallEditScreen} />
      <Stack.Screen name={ROUTES.JOURNAL} component={JournalScreen} />
      <Stack.Screen name={ROUTES.SESSION_DETAIL} component={SessionDetailScreen} />

      <Stack.Screen name={ROUTES.ROUND_SETUP} component={RoundSetupScreen} />
      <Stack.Screen name={ROUTES.SCORECARD} component={ScorecardScreen} />
      <Stack.Screen name={ROUTES.ROUND_SUMMARY} component={RoundSummaryScreen} />
      <Stack.Screen name={ROUTES.HANDICAP} component={HandicapScreen} />
    </Stack.Navigator>
  );
};

export default RootStack;
