import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import {
  CONTACT_MISS_LABELS,
  DIRECTION_MISS_LABELS,
  MISS_LABELS,
  SHAPE_LABELS,
} from '../../constants/practice.constants';
import { createOptions } from '../../helpers/collection.helper';
import { toggleShotAttribute } from '../../helpers/shot.helper';
import { formatDistance } from '../../helpers/units.helper';
import useDisclosure from '../../hooks/useDisclosure';
import { styles } from '../../styles/choice.styles';
import ChoiceButton from '../ChoiceButton';
import ChoiceGroup from '../ChoiceGroup';
import SheetButton from '../SheetButton';
import CarryDialog from './CarryDialog';

const SHAPE_GROUP = { title: 'Shape', attribute: 'shape', labels: SHAPE_LABELS };
const FOLDED_GROUPS = [SHAPE_GROUP, { title: 'Miss', attribute: 'miss', labels: MISS_LABELS }];
const UNFOLDED_GROUPS = [
  SHAPE_GROUP,
  { title: 'Miss direction', attribute: 'miss', labels: DIRECTION_MISS_LABELS },
  { title: 'Miss contact', attribute: 'miss', labels: CONTACT_MISS_LABELS },
];

/**
 * The optional attributes of one shot; `isFolded` moves shape and miss into bottom sheets.
 * `onChange(label, getChanges)` describes the tap as a function of the stored shot.
 */
const ShotAttributeChips = ({
  shape,
  miss,
  onTarget,
  carryYd = null,
  unit,
  isFolded = false,
  isDimmed = false,
  onChange,
}) => {
  const carryDialog = useDisclosure();
  const values = { shape, miss };

  const describeCarry = (yards) =>
    yards === null ? 'Carry' : `Carry ${formatDistance(yards, unit)}`;

  const toggleAttribute = (label, attribute, value) =>
    onChange(label, (shot) => toggleShotAttribute(shot, attribute, value));

  const getGroupProps = ({ attribute, labels }) => ({
    options: createOptions(labels),
    value: values[attribute],
    isDimmed,
    onChange: (value) => toggleAttribute(labels[value], attribute, value),
  });

  return (
    <>
      {!isFolded &&
        UNFOLDED_GROUPS.map((group) => (
          <ChoiceGroup key={group.title} label={group.title} {...getGroupProps(group)} />
        ))}
      <View style={styles.row}>
        <ChoiceButton
          role="checkbox"
          label="On target"
          style={isFolded && styles.wideCell}
          isSelected={onTarget === true}
          isDimmed={isDimmed}
          onPress={() => toggleAttribute('On target', 'onTarget', true)}
        />
        {isFolded &&
          FOLDED_GROUPS.map((group) => (
            <SheetButton
              key={group.title}
              title={group.title}
              label={group.labels[values[group.attribute]] ?? group.title}
              isSelected={Boolean(values[group.attribute])}
              {...getGroupProps(group)}
            />
          ))}
        <ChoiceButton
          role="button"
          label={
            isFolded && carryYd !== null ? formatDistance(carryYd, unit) : describeCarry(carryYd)
          }
          aria-label={describeCarry(carryYd)}
          isSelected={carryYd !== null}
          isDisabled={isDimmed}
          onPress={carryDialog.open}
        />
      </View>
      {carryDialog.isOpen && (
        <CarryDialog
          carryYd={carryYd}
          unit={unit}
          onSave={(yards) => onChange(describeCarry(yards), () => ({ carryYd: yards }))}
          onClose={carryDialog.close}
        />
      )}
    </>
  );
};

ShotAttributeChips.propTypes = {
  shape: PropTypes.string,
  miss: PropTypes.string,
  onTarget: PropTypes.bool,
  carryYd: PropTypes.number,
  unit: PropTypes.string.isRequired,
  isFolded: PropTypes.bool,
  isDimmed: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};

export default memo(ShotAttributeChips);
