import PropTypes from 'prop-types';
import { UNITS } from '../../constants/units.constants';
import ChoiceGroup from '../ChoiceGroup';
import LabelledField from '../Forms/LabelledField';
import Panel from '../Panel';

const UNIT_PICKERS = [
  {
    column: 'distanceUnit',
    label: 'Shot distances',
    options: [
      { value: UNITS.YARDS, label: 'Yards' },
      { value: UNITS.METRES, label: 'Metres' },
    ],
  },
  {
    column: 'puttUnit',
    label: 'Putt distances',
    options: [
      { value: UNITS.FEET, label: 'Feet' },
      { value: UNITS.METRES, label: 'Metres', accessibleName: 'Metres for putts' },
    ],
  },
];

const UnitsPanel = ({ settings, onChange }) => (
  <Panel>
    {UNIT_PICKERS.map(({ column, label, options }) => (
      <LabelledField key={column} label={label}>
        <ChoiceGroup
          label={label}
          options={options}
          value={settings[column]}
          onChange={(unit) => onChange(column, unit)}
        />
      </LabelledField>
    ))}
  </Panel>
);

UnitsPanel.propTypes = {
  settings: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default UnitsPanel;
