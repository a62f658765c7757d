import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { TEE_CHOICE_LABELS } from '../../constants/rounds.constants';
import { createOptions } from '../../helpers/collection.helper';
import { hasFairway } from '../../helpers/holeStats.helper';
import { styles as choiceStyles } from '../../styles/choice.styles';
import { styles } from '../../styles/rounds.styles';
import AlertText from '../AlertText';
import AppText from '../AppText';
import ChoiceButton from '../ChoiceButton';
import ChoiceGroup from '../ChoiceGroup';
import LabelledField from '../Forms/LabelledField';
import PenaltyStepper from './PenaltyStepper';

/** Tee shot, penalties and greenside bunker. */
const HoleDetailControls = ({ par, tee, penalties, greensideBunker, penaltiesError, onTap }) => (
  <>
    <LabelledField label={tee === 'missed' ? 'Tee shot: missed, side unknown' : 'Tee shot'}>
      {hasFairway({ par }) ? (
        <ChoiceGroup
          label="Tee shot"
          options={createOptions(TEE_CHOICE_LABELS)}
          value={tee}
          onChange={(value) => onTap(TEE_CHOICE_LABELS[value], 'tee', value)}
        />
      ) : (
        <View style={choiceStyles.row}>
          <View style={[choiceStyles.choice, styles.noFairway]}>
            <AppText variant="label" tone="quiet" isControl>
              n/a on a par 3
            </AppText>
          </View>
        </View>
      )}
    </LabelledField>
    {penaltiesError && <AlertText text={penaltiesError} variant="tiny" isControl />}
    <View style={choiceStyles.row}>
      <PenaltyStepper penalties={penalties} onTap={onTap} />
      <ChoiceButton
        role="checkbox"
        shape="chip"
        label="Greenside bunker"
        isSelected={greensideBunker === true}
        onPress={() => onTap('Greenside bunker', 'greensideBunker')}
      />
    </View>
  </>
);

HoleDetailControls.propTypes = {
  par: PropTypes.number.isRequired,
  tee: PropTypes.string,
  penalties: PropTypes.number,
  greensideBunker: PropTypes.bool,
  penaltiesError: PropTypes.string,
  onTap: PropTypes.func.isRequired,
};

export default memo(HoleDetailControls);
