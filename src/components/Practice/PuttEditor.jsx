import PropTypes from 'prop-types';
import { PUTT_OUTCOMES } from '../../constants/practice.constants';
import { stepPuttDistance } from '../../helpers/putt.helper';
import ChoiceGroup from '../ChoiceGroup';
import LabelledField from '../Forms/LabelledField';
import MissSideChips from './MissSideChips';
import PuttDistanceStepper from './PuttDistanceStepper';

const RESULT_OPTIONS = PUTT_OUTCOMES.map(({ label, values }) => ({ label, value: values.made }));

const PuttEditor = ({ putt, unit, onChange }) => (
  <>
    <LabelledField label="Distance">
      <PuttDistanceStepper
        distanceFt={putt.distanceFt}
        unit={unit}
        onStep={(stepCount) =>
          onChange('Distance', ({ distanceFt }) => ({
            distanceFt: stepPuttDistance(distanceFt, unit, stepCount),
          }))
        }
        onSelect={(distanceFt) => onChange('Distance', () => ({ distanceFt }))}
      />
    </LabelledField>
    <LabelledField label="Result">
      <ChoiceGroup
        label="Result"
        options={RESULT_OPTIONS}
        value={putt.made}
        onChange={(made) => onChange('Result', () => (made ? { made, missSide: null } : { made }))}
      />
    </LabelledField>
    {!putt.made && (
      <LabelledField label="Miss side">
        <MissSideChips missSide={putt.missSide} onChange={onChange} />
      </LabelledField>
    )}
  </>
);

PuttEditor.propTypes = {
  putt: PropTypes.object.isRequired,
  unit: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default PuttEditor;
