import { View } from 'react-native';
import PropTypes from 'prop-types';
import useDisclosure from '../../hooks/useDisclosure';
import { commonStyles } from '../../styles/common.styles';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import ConfirmDialog from '../Dialogs/ConfirmDialog';
import IconAction from '../IconAction';
import Panel from '../Panel';

const ResumeCard = ({ entry: { kind, title, subtitle }, isPrimary, onResume, onDiscard }) => {
  const discardDialog = useDisclosure();

  return (
    <Panel>
      <View style={commonStyles.splitRow}>
        <View style={commonStyles.shrink}>
          <AppText variant="strong" isControl>
            {title}
          </AppText>
          <AppText variant="small" tone="quiet" isControl numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        <View style={[commonStyles.row, commonStyles.alignEnd]}>
          <IconAction
            icon="trash-can-outline"
            label={`Discard ${kind}`}
            tone="quiet"
            onPress={discardDialog.open}
          />
          <ActionButton
            label="Resume"
            variant={isPrimary ? 'primary' : 'secondary'}
            size="compact"
            onPress={onResume}
          />
        </View>
      </View>
      {discardDialog.isOpen && (
        <ConfirmDialog
          title={`Discard this ${kind}?`}
          message="Everything logged in it will be deleted. This can’t be undone."
          confirmLabel="Discard"
          onConfirm={onDiscard}
          onClose={discardDialog.close}
        />
      )}
    </Panel>
  );
};

ResumeCard.propTypes = {
  entry: PropTypes.object.isRequired,
  isPrimary: PropTypes.bool.isRequired,
  onResume: PropTypes.func.isRequired,
  onDiscard: PropTypes.func.isRequired,
};

export default ResumeCard;
