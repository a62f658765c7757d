import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import ScrollBody from '../../components/Layout/ScrollBody';
import TabLayout from '../../components/Layout/TabLayout';
import QueryContent from '../../components/QueryContent';
import FreeStats from '../../components/Stats/FreeStats';
import { ROUTES } from '../../constants/routes.constants';
import { useStatsWindow } from '../../hooks/Stats/useStatsQueries';
import ProSections from './ProSections';

const describeCoverage = (statsWindow) => {
  if (!statsWindow) return 'Your latest rounds';
  const roundCount = statsWindow.fullRounds.length;
  if (roundCount === 0) return 'No full rounds yet';
  return roundCount === 1 ? 'Your last round' : `Last ${roundCount} rounds`;
};

const StatsScreen = () => {
  const navigation = useNavigation();
  const query = useStatsWindow();

  return (
    <TabLayout
      title="Stats"
      subtitle={describeCoverage(query.data)}
      action={
        <ActionButton
          label="Export"
          icon="export-variant"
          size="compact"
          onPress={() => navigation.navigate(ROUTES.EXPORT)}
        />
      }
    >
      <ScrollBody>
        <QueryContent query={query}>
          {(statsWindow) => (
            <>
              <FreeStats statsWindow={statsWindow} />
              <ProSections />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </TabLayout>
  );
};

export default StatsScreen;
