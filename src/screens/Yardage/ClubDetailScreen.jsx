import { useNavigation, useRoute } from '@react-navigation/native';
import AppText from '../../components/AppText';
import HeroFigure from '../../components/HeroFigure';
import FlowLayout from '../../components/Layout/FlowLayout';
import QueryScreen from '../../components/Layout/QueryScreen';
import ScrollBody from '../../components/Layout/ScrollBody';
import Panel from '../../components/Panel';
import RetryBanner from '../../components/RetryBanner';
import CarryFigures from '../../components/Yardage/CarryFigures';
import { ROUTES } from '../../constants/routes.constants';
import { describeClubKind } from '../../helpers/club.helper';
import { formatDistance } from '../../helpers/units.helper';
import useSaveAction from '../../hooks/useSaveAction';
import useSettings from '../../hooks/useSettings';
import { useClubActions, useClubDetail } from '../../hooks/Yardage/useClubs';
import { clubSchema } from '../../schemas/club.schema';

const ClubDetailScreen = () => {
  const navigation = useNavigation();
  const { clubId } = useRoute().params;
  const { distanceUnit } = useSettings();
  const query = useClubDetail(clubId);
  const { saveValues } = useClubActions();

  // A carry beyond the stored total opens the form instead, so the user supplies the new total.
  const adoption = useSaveAction(async (carryYd) => {
    const values = { ...query.data.club, carryYd };
    if (clubSchema.safeParse(values).success) await saveValues(clubId, values);
    else navigation.navigate(ROUTES.CLUB_FORM, { clubId, adoptedCarryYd: carryYd });
  });

  return (
    <QueryScreen title="Club" query={query}>
      {({ club, carries }) => (
        <FlowLayout
          title={club.name}
          subtitle={describeClubKind(club)}
          actionLabel="Edit"
          onAction={() => navigation.navigate(ROUTES.CLUB_FORM, { clubId })}
        >
          <ScrollBody>
            <Panel isLead caption="In your yardage book">
              <HeroFigure value={formatDistance(club.carryYd, distanceUnit)} suffix=" carry" />
              <AppText tone="quiet">Total {formatDistance(club.totalYd, distanceUnit)}</AppText>
            </Panel>
            {adoption.hasFailed && <RetryBanner onRetry={adoption.retry} />}
            <CarryFigures carries={carries} unit={distanceUnit} onAdopt={adoption.run} />
          </ScrollBody>
        </FlowLayout>
      )}
    </QueryScreen>
  );
};

export default ClubDetailScreen;
