import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import DrillList from '../../components/Drills/DrillList';
import BottomBar from '../../components/Layout/BottomBar';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import PracticeTypePicker from '../../components/Practice/PracticeTypePicker';
import SectionTitle from '../../components/SectionTitle';
import { ROUTES } from '../../constants/routes.constants';
import { useLastPracticeType } from '../../hooks/Practice/useSessionQueries';
import useSessionStart from '../../hooks/Practice/useSessionStart';

const NewSessionScreen = () => {
  const navigation = useNavigation();
  const start = useSessionStart();
  const { data: lastType } = useLastPracticeType();
  const [chosenType, setChosenType] = useState(null);
  const type = chosenType ?? lastType;

  return (
    <FlowLayout title="New session">
      <ScrollBody>
        <SectionTitle title="What are you practising?" />
        <PracticeTypePicker value={type} onChange={setChosenType} />
        <SectionTitle title="Or play a scored drill" />
        <DrillList onSelect={(drillId) => navigation.navigate(ROUTES.DRILL, { drillId })} />
      </ScrollBody>
      <BottomBar
        label="Start"
        isDisabled={!type}
        hasFailed={start.hasFailed}
        onPress={() => start.run({ type })}
      />
    </FlowLayout>
  );
};

export default NewSessionScreen;
