import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import AppIcon from '../../components/AppIcon';
import EntryCard from '../../components/EntryCard';
import PagedListBody from '../../components/Layout/PagedListBody';
import TabLayout from '../../components/Layout/TabLayout';
import QueryContent from '../../components/QueryContent';
import HandicapPanel from '../../components/Rounds/HandicapPanel';
import StatusMessage from '../../components/StatusMessage';
import Touchable from '../../components/Touchable';
import { ROUTES } from '../../constants/routes.constants';
import { describeRoundEntry } from '../../helpers/roundText.helper';
import useRoundActions from '../../hooks/Rounds/useRoundActions';
import { useHandicapSummary, useRoundList } from '../../hooks/Rounds/useRoundQueries';

const NO_ROUNDS_STATE = (
  <StatusMessage
    icon="flag-variant"
    title="No rounds yet"
    message="Score your next round hole by hole, or add three past totals to get an estimate today."
  />
);

const RoundsScreen = () => {
  const navigation = useNavigation();
  const { openRound } = useRoundActions();
  const handicapQuery = useHandicapSummary();
  const roundsQuery = useRoundList();

  return (
    <TabLayout
      title="Rounds"
      action={
        <ActionButton
          label="New round"
          icon="plus"
          variant="primary"
          size="compact"
          onPress={() => navigation.navigate(ROUTES.ROUND_SETUP)}
        />
      }
    >
      <PagedListBody
        query={roundsQuery}
        header={
          <QueryContent query={handicapQuery}>
            {(summary) => (
              <Touchable onPress={() => navigation.navigate(ROUTES.HANDICAP)}>
                <HandicapPanel
                  summary={summary}
                  accessory={<AppIcon name="chevron-right" tone="quiet" />}
                />
              </Touchable>
            )}
          </QueryContent>
        }
        emptyState={NO_ROUNDS_STATE}
        renderItem={(round) => (
          <EntryCard
            day={round.playedOn}
            {...describeRoundEntry(round)}
            onPress={() => openRound(round)}
          />
        )}
      />
    </TabLayout>
  );
};

export default RoundsScreen;
