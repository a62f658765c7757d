import { useRoute } from '@react-navigation/native';
import DrillRecords from '../../components/Drills/DrillRecords';
import BottomBar from '../../components/Layout/BottomBar';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import QueryContent from '../../components/QueryContent';
import TextPanel from '../../components/TextPanel';
import { findDrill } from '../../helpers/drill.helper';
import { useDrillHistory } from '../../hooks/Practice/useSessionQueries';
import useSessionStart from '../../hooks/Practice/useSessionStart';

const DrillScreen = () => {
  const drill = findDrill(useRoute().params.drillId);
  const query = useDrillHistory(drill.id);
  const start = useSessionStart();

  return (
    <FlowLayout title={drill.name} subtitle={`${drill.skill} · ${drill.steps.length} balls`}>
      <ScrollBody>
        <TextPanel
          caption="How it works"
          paragraphs={[drill.instructions, drill.scoring.description]}
        />
        <QueryContent query={query}>
          {(history) => <DrillRecords drill={drill} history={history} />}
        </QueryContent>
      </ScrollBody>
      <BottomBar
        label="Start drill"
        hasFailed={start.hasFailed}
        onPress={() => start.run({ type: drill.type, drillId: drill.id })}
      />
    </FlowLayout>
  );
};

export default DrillScreen;
