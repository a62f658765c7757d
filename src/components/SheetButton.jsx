import { memo } from 'react';
import PropTypes from 'prop-types';
import useDisclosure from '../hooks/useDisclosure';
import ChoiceButton from './ChoiceButton';
import ChoiceGroup from './ChoiceGroup';
import PickerSheet from './Dialogs/PickerSheet';

/** A cell that opens a bottom sheet of `options`, which closes on a choice. */
const SheetButton = ({ title, options, value, onChange, ...buttonProps }) => {
  const sheet = useDisclosure();

  const handleChange = (chosenValue) => {
    onChange(chosenValue);
    sheet.close();
  };

  return (
    <>
      <ChoiceButton role="button" onPress={sheet.open} {...buttonProps} />
      {sheet.isOpen && (
        <PickerSheet title={title} onClose={sheet.close}>
          <ChoiceGroup
            label={title}
            layout="grid"
            options={options}
            value={value}
            onChange={handleChange}
          />
        </PickerSheet>
      )}
    </>
  );
};

SheetButton.propTypes = {
  title: PropTypes.string.isRequired,
  options: PropTypes.array.isRequired,
  value: PropTypes.any,
  onChange: PropTypes.func.isRequired,
};

export default memo(SheetButton);
