import { useState } from 'react';
import BottomBar from '../../components/Layout/BottomBar';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import PracticeTypePicker from '../../components/Practice/PracticeTypePicker';
import SectionTitle from '../../components/SectionTitle';
import { ROUTES } from '../../constants/routes.constants';
import useSessionActions from '../../hooks/Practice/useSessionActions';
import { useLastPracticeType } from '../../hooks/Practice/useSessionQueries';
import useFinishFlow from '../../hooks/useFinishFlow';
import useSaveAction from '../../hooks/useSaveAction';

const NewSessionScreen = () => {
  const finishFlow = useFinishFlow();
  const { createSession } = useSessionActions();
  const { data: lastType } = useLastPracticeType();
  const [chosenType, setChosenType] = useState(null);
  const type = chosenType ?? lastType;
  const start = useSaveAction(async () =>
    finishFlow(ROUTES.LOGGER, { sessionId: await createSession({ type }) }),
  );

  return (
    <FlowLayout title="New session">
      <ScrollBody>
        <SectionTitle title="What are you practising?" />
        <PracticeTypePicker value={type} onChange={setChosenType} />
      </ScrollBody>
      <BottomBar label="Start" isDisabled={!type} hasFailed={start.hasFailed} onPress={start.run} />
    </FlowLayout>
  );
};

export default NewSessionScreen;
