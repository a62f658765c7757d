import { useRoute } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import PropTypes from 'prop-types';
import FlowLayout from '../../components/Layout/FlowLayout';
import QueryScreen from '../../components/Layout/QueryScreen';
import UnsavedWritesBanner from '../../components/UnsavedWritesBanner';
import { getSessionName, isPuttingSession } from '../../helpers/session.helper';
import useElapsedMinutes from '../../hooks/Practice/useElapsedMinutes';
import useLogger from '../../hooks/Practice/useLogger';
import { useLoggerDetail } from '../../hooks/Practice/useSessionQueries';
import PuttLogger from './PuttLogger';
import ShotLogger from './ShotLogger';

const LoggerContent = ({ detail, updateData }) => {
  const { logger, queue } = useLogger(detail.session, updateData);
  const elapsedMinutes = useElapsedMinutes(detail);
  const BallLogger = isPuttingSession(detail.session) ? PuttLogger : ShotLogger;

  return (
    <FlowLayout
      title={getSessionName(detail.session)}
      subtitle={elapsedMinutes && `${elapsedMinutes} min`}
      actionLabel="Finish"
      onAction={logger.finish}
    >
      <UnsavedWritesBanner queue={queue} />
      <BallLogger detail={detail} logger={logger} />
    </FlowLayout>
  );
};

LoggerContent.propTypes = {
  detail: PropTypes.object.isRequired,
  updateData: PropTypes.func.isRequired,
};

const LoggerScreen = () => {
  const query = useLoggerDetail(useRoute().params.sessionId);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <QueryScreen title="Practice" query={query}>
      {(detail) => <LoggerContent detail={detail} updateData={query.updateData} />}
    </QueryScreen>
  );
};

export default LoggerScreen;
