import { View } from 'react-native';
import PropTypes from 'prop-types';
import { STRIKE_LABELS, SWING_LABELS } from '../../constants/practice.constants';
import { createClubOptions, getSelectableClubs } from '../../helpers/club.helper';
import { createOptions, findById } from '../../helpers/collection.helper';
import { styles } from '../../styles/choice.styles';
import ChoiceGroup from '../ChoiceGroup';
import LabelledField from '../Forms/LabelledField';
import SheetButton from '../SheetButton';
import ShotAttributeChips from './ShotAttributeChips';
import TargetButton from './TargetButton';

const REQUIRED_CHOICES = [
  { label: 'Strike', attribute: 'strike', options: createOptions(STRIKE_LABELS) },
  { label: 'Swing length', attribute: 'swing', options: createOptions(SWING_LABELS) },
];

const ShotEditor = ({ shot, clubs, unit, onChange }) => (
  <>
    <LabelledField label="Club and target">
      <View style={styles.row}>
        <SheetButton
          label={`Club: ${findById(clubs, shot.clubId)?.name ?? 'none'}`}
          title="Your bag"
          options={createClubOptions(getSelectableClubs(clubs))}
          value={shot.clubId}
          onChange={(clubId) => onChange('Club', () => ({ clubId }))}
        />
        <TargetButton
          target={shot}
          unit={unit}
          onChange={(target) => onChange('Target', () => target)}
        />
      </View>
    </LabelledField>
    {REQUIRED_CHOICES.map(({ label, attribute, options }) => (
      <LabelledField key={attribute} label={label}>
        <ChoiceGroup
          label={label}
          options={options}
          value={shot[attribute]}
          onChange={(value) => onChange(label, () => ({ [attribute]: value }))}
        />
      </LabelledField>
    ))}
    <LabelledField label="Shape, miss and carry">
      <ShotAttributeChips {...shot} unit={unit} onChange={onChange} />
    </LabelledField>
  </>
);

ShotEditor.propTypes = {
  shot: PropTypes.object.isRequired,
  clubs: PropTypes.array.isRequired,
  unit: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default ShotEditor;
