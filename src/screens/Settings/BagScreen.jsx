import { useNavigation } from '@react-navigation/native';
import DetailRow from '../../components/DetailRow';
import IconAction from '../../components/IconAction';
import BottomBar from '../../components/Layout/BottomBar';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import LinkButton from '../../components/LinkButton';
import Panel from '../../components/Panel';
import QueryContent from '../../components/QueryContent';
import RowList from '../../components/RowList';
import UnsavedWritesBanner from '../../components/UnsavedWritesBanner';
import { ROUTES } from '../../constants/routes.constants';
import { describeClubKind } from '../../helpers/club.helper';
import { formatCount } from '../../helpers/format.helper';
import useWriteQueue from '../../hooks/useWriteQueue';
import { useClubActions, useClubList } from '../../hooks/Yardage/useClubs';

const MOVES = [
  { direction: 'up', offset: -1 },
  { direction: 'down', offset: 1 },
];

const BagScreen = () => {
  const navigation = useNavigation();
  const query = useClubList();
  const queue = useWriteQueue();
  const { reorderClub, setRetired } = useClubActions();
  const activeClubs = query.data?.filter((club) => !club.retired);
  const retiredClubs = query.data?.filter((club) => club.retired);

  const renderActiveClub = (club, index) => (
    <DetailRow key={club.id} label={club.name} description={describeClubKind(club)}>
      {MOVES.map(({ direction, offset }) => {
        const label = `Move ${club.name} ${direction}`;
        return (
          <IconAction
            key={direction}
            icon={`chevron-${direction}`}
            label={label}
            tone="quiet"
            isDisabled={!activeClubs[index + offset]}
            onPress={() => queue.enqueue({ label, run: () => reorderClub(club.id, offset) })}
          />
        );
      })}
      <LinkButton
        label="Edit"
        aria-label={`Edit ${club.name}`}
        onPress={() => navigation.navigate(ROUTES.CLUB_FORM, { clubId: club.id })}
      />
    </DetailRow>
  );

  const renderRetiredClub = (club) => {
    const label = `Bring back ${club.name}`;
    return (
      <DetailRow key={club.id} label={club.name} description={describeClubKind(club)}>
        <LinkButton
          label="Bring back"
          aria-label={label}
          onPress={() => queue.enqueue({ label, run: () => setRetired(club.id, false) })}
        />
      </DetailRow>
    );
  };

  return (
    <FlowLayout title="Your bag">
      <UnsavedWritesBanner queue={queue} />
      <ScrollBody>
        <QueryContent query={query}>
          {() => (
            <>
              <Panel caption={formatCount(activeClubs.length, 'club')}>
                <RowList>{activeClubs.map(renderActiveClub)}</RowList>
              </Panel>
              {retiredClubs.length > 0 && (
                <Panel caption="Retired">
                  <RowList>{retiredClubs.map(renderRetiredClub)}</RowList>
                </Panel>
              )}
            </>
          )}
        </QueryContent>
      </ScrollBody>
      <BottomBar
        label="Add a club"
        icon="plus"
        onPress={() => navigation.navigate(ROUTES.CLUB_FORM)}
      />
    </FlowLayout>
  );
};

export default BagScreen;
