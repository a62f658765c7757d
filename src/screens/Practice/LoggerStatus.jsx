import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import LastBallRow from '../../components/Practice/LastBallRow';
import { ROUTES } from '../../constants/routes.constants';
import { getBallNoun } from '../../helpers/session.helper';

/** The last ball; before the first one, the previous "work on next" note or else `hint`. */
const LoggerStatus = ({ detail, hint, describeBall }) => {
  const navigation = useNavigation();
  const { session, balls, previousNextWork } = detail;
  const sessionId = session.id;
  const handleShowAll = useCallback(
    () => navigation.navigate(ROUTES.BALL_LIST, { sessionId }),
    [navigation, sessionId],
  );

  if (balls.length > 0) {
    return (
      <LastBallRow
        ballNumber={balls.length}
        description={describeBall(balls.at(-1))}
        ballNoun={getBallNoun(session)}
        onShowAll={handleShowAll}
      />
    );
  }
  return (
    <Panel caption={previousNextWork && 'To work on, from last time'}>
      <AppText tone={previousNextWork ? 'text' : 'quiet'}>{previousNextWork ?? hint}</AppText>
    </Panel>
  );
};

LoggerStatus.propTypes = {
  detail: PropTypes.object.isRequired,
  hint: PropTypes.string.isRequired,
  describeBall: PropTypes.func.isRequired,
};

export default LoggerStatus;
