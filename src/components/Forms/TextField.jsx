import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';
import InputBox from './InputBox';
import LabelledField from './LabelledField';

const TextField = ({ name, label, hint, ...inputProps }) => {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });

  return (
    <LabelledField label={label} hint={hint} errorMessage={error?.message}>
      <InputBox
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        {...inputProps}
      />
    </LabelledField>
  );
};

TextField.propTypes = {
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
};

export default TextField;
