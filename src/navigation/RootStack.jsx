import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { ROUTES } from '../constants/routes.constants';
import GoalFormScreen from '../screens/Goals/GoalFormScreen';
import GoalsScreen from '../screens/Goals/GoalsScreen';
import ImportScreen from '../screens/Import/ImportScreen';
import BallEditScreen from '../screens/Practice/BallEditScreen';
import BallListScreen from '../screens/Practice/BallListScreen';
import DrillScreen from '../screens/Practice/DrillScreen';
import JournalScreen from '../screens/Practice/JournalScreen';
import LoggerScreen from '../screens/Practice/LoggerScreen';
import NewSessionScreen from '../screens/Practice/NewSessionScreen';
import SessionDetailScreen from '../screens/Practice/SessionDetailScreen';
import HandicapScreen from '../screens/Rounds/HandicapScreen';
import RoundSetupScreen from '../screens/Rounds/RoundSetupScreen';
import RoundSummaryScreen from '../screens/Rounds/RoundSummaryScreen';
import ScorecardScreen from '../screens/Rounds/ScorecardScreen';
import AboutScreen from '../screens/Settings/AboutScreen';
import BackupScreen from '../screens/Settings/BackupScreen';
import BagScreen from '../screens/Settings/BagScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import ExportScreen from '../screens/Stats/ExportScreen';
import ClubDetailScreen from '../screens/Yardage/ClubDetailScreen';
import ClubFormScreen from '../screens/Yardage/ClubFormScreen';
import DistancesFormScreen from '../screens/Yardage/DistancesFormScreen';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();

const RootStack = () => {
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name={ROUTES.TABS} component={MainTabs} />

      <Stack.Screen name={ROUTES.NEW_SESSION} component={NewSessionScreen} />
      <Stack.Screen name={ROUTES.DRILL} component={DrillScreen} />
      <Stack.Screen name={ROUTES.LOGGER} component={LoggerScreen} />
      <Stack.Screen name={ROUTES.BALL_LIST} component={BallListScreen} />
      <Stack.Screen name={ROUTES.BALL_EDIT} component={BallEditScreen} />
      <Stack.Screen name={ROUTES.JOURNAL} component={JournalScreen} />
      <Stack.Screen name={ROUTES.SESSION_DETAIL} component={SessionDetailScreen} />

      <Stack.Screen name={ROUTES.ROUND_SETUP} component={RoundSetupScreen} />
      <Stack.Screen name={ROUTES.SCORECARD} component={ScorecardScreen} />
      <Stack.Screen name={ROUTES.ROUND_SUMMARY} component={RoundSummaryScreen} />
      <Stack.Screen name={ROUTES.HANDICAP} component={HandicapScreen} />

      <Stack.Screen name={ROUTES.GOALS} component={GoalsScreen} />
      <Stack.Screen name={ROUTES.GOAL_FORM} component={GoalFormScreen} />

      <Stack.Screen name={ROUTES.DISTANCES_FORM} component={DistancesFormScreen} />
      <Stack.Screen name={ROUTES.CLUB_DETAIL} component={ClubDetailScreen} />
      <Stack.Screen name={ROUTES.CLUB_FORM} component={ClubFormScreen} />

      <Stack.Screen name={ROUTES.SETTINGS} component={SettingsScreen} />
      <Stack.Screen name={ROUTES.BAG} component={BagScreen} />
      <Stack.Screen name={ROUTES.ABOUT} component={AboutScreen} />

      <Stack.Screen name={ROUTES.EXPORT} component={ExportScreen} />

      <Stack.Screen name={ROUTES.BACKUP} component={BackupScreen} />
      <Stack.Screen name={ROUTES.IMPORT} component={ImportScreen} />
    </Stack.Navigator>
  );
};

export default RootStack;
