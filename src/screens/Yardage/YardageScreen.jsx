import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ScrollBody from '../../components/Layout/ScrollBody';
import TabLayout from '../../components/Layout/TabLayout';
import Panel from '../../components/Panel';
import QueryContent from '../../components/QueryContent';
import GappingChart from '../../components/Yardage/GappingChart';
import YardageTables from '../../components/Yardage/YardageTables';
import { ROUTES } from '../../constants/routes.constants';
import { UNIT_NAMES } from '../../constants/units.constants';
import { analyzeGapping } from '../../helpers/gapping.helper';
import useSettings from '../../hooks/useSettings';
import { useYardageClubs } from '../../hooks/Yardage/useClubs';

const YardageScreen = () => {
  const navigation = useNavigation();
  const { distanceUnit } = useSettings();
  const query = useYardageClubs();
  const gappingRows = analyzeGapping(query.data ?? []);

  return (
    <TabLayout
      title="Yardage"
      subtitle={`Distances in ${UNIT_NAMES[distanceUnit]}`}
      action={
        <ActionButton
          label="Edit"
          aria-label="Edit distances"
          icon="pencil-outline"
          size="compact"
          onPress={() => navigation.navigate(ROUTES.DISTANCES_FORM)}
        />
      }
    >
      <ScrollBody>
        <QueryContent query={query}>
          {(clubs) => (
            <>
              <Panel caption="Gapping by carry">
                {gappingRows.length > 0 ? (
                  <GappingChart rows={gappingRows} unit={distanceUnit} />
                ) : (
                  <AppText tone="quiet">
                    Tap Edit and add your carries to see the gaps and overlaps in your bag.
                  </AppText>
                )}
              </Panel>
              <YardageTables
                clubs={clubs}
                unit={distanceUnit}
                onSelectClub={(clubId) => navigation.navigate(ROUTES.CLUB_DETAIL, { clubId })}
              />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </TabLayout>
  );
};

export default YardageScreen;
