import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import DrillControls from '../../components/Drills/DrillControls';
import DrillTally from '../../components/Drills/DrillTally';
import LoggingBody from '../../components/Layout/LoggingBody';
import LastBallRow from '../../components/Practice/LastBallRow';
import TextPanel from '../../components/TextPanel';
import { ROUTES } from '../../constants/routes.constants';
import { formatCount } from '../../helpers/format.helper';
import { getBallNoun } from '../../helpers/session.helper';
import useChangeAnnouncement from '../../hooks/useChangeAnnouncement';

/** The layout that both loggers share. A drill supplies its own `tally` and `controls`. */
const LoggerBody = ({ detail, logger, hint, describeBall, tally, breakdown, controls }) => {
  const navigation = useNavigation();
  const { session, balls, drill, previousNextWork } = detail;
  const sessionId = session.id;
  const handleShowAll = useCallback(
    () => navigation.navigate(ROUTES.BALL_LIST, { sessionId }),
    [navigation, sessionId],
  );
  useChangeAnnouncement(formatCount(balls.length, getBallNoun(session)));

  const figures = (
    <>
      {drill ? <DrillTally detail={detail} /> : tally}
      {balls.length === 0 ? (
        <>
          {previousNextWork && (
            <TextPanel caption="To work on, from last time" paragraphs={[previousNextWork]} />
          )}
          {drill && <TextPanel paragraphs={[drill.instructions]} />}
          {!drill && !previousNextWork && <TextPanel paragraphs={[hint]} />}
        </>
      ) : (
        <LastBallRow
          ballNumber={balls.length}
          description={describeBall(balls.at(-1))}
          ballNoun={getBallNoun(session)}
          onShowAll={handleShowAll}
        />
      )}
      {breakdown}
    </>
  );

  return (
    <LoggingBody figures={figures}>
      {drill ? <DrillControls detail={detail} logger={logger} /> : controls}
    </LoggingBody>
  );
};

LoggerBody.propTypes = {
  detail: PropTypes.object.isRequired,
  logger: PropTypes.object.isRequired,
  hint: PropTypes.string.isRequired,
  describeBall: PropTypes.func.isRequired,
  tally: PropTypes.node.isRequired,
  breakdown: PropTypes.node,
  controls: PropTypes.node.isRequired,
};

export default LoggerBody;
