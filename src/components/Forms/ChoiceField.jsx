import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';
import ChoiceGroup from '../ChoiceGroup';
import LabelledField from './LabelledField';

const ChoiceField = ({ name, label, hint, ...groupProps }) => {
  const { field, fieldState } = useController({ name });

  return (
    <LabelledField label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChoiceGroup label={label} value={field.value} onChange={field.onChange} {...groupProps} />
    </LabelledField>
  );
};

ChoiceField.propTypes = {
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
};

export default ChoiceField;
