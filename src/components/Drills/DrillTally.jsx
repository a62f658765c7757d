import PropTypes from 'prop-types';
import { getMaxScore, scoreDrill } from '../../helpers/drill.helper';
import AppText from '../AppText';
import HeroFigure from '../HeroFigure';
import Panel from '../Panel';
import ProgressMeter from '../ProgressMeter';
import DrillResult from './DrillResult';

/** The running score of a drill, which becomes its result after the last ball. */
const DrillTally = ({ detail }) => {
  const { drill, balls } = detail;
  const { score, ballCount, isFinished } = scoreDrill(drill, balls);

  if (isFinished) return <DrillResult detail={detail} />;
  return (
    <Panel isLead caption={`${ballCount} of ${drill.steps.length} balls`}>
      <HeroFigure value={score} suffix={` of ${getMaxScore(drill)} points`} />
      <ProgressMeter label="Balls played" ratio={ballCount / drill.steps.length} />
      <AppText variant="small" tone="quiet">
        {drill.scoring.description}
      </AppText>
    </Panel>
  );
};

DrillTally.propTypes = { detail: PropTypes.object.isRequired };

export default DrillTally;
