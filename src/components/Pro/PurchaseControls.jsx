import { useState } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import useBilling from '../../hooks/useBilling';
import { commonStyles } from '../../styles/common.styles';
import ActionButton from '../ActionButton';
import AlertText from '../AlertText';
import AppText from '../AppText';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try again later';
const NOTHING_TO_RESTORE_MESSAGE = 'Nothing to restore: this store account doesn’t own Pro.';

const OUTCOME_MESSAGES = {
  unavailable: [UNAVAILABLE_MESSAGE],
  restricted: [UNAVAILABLE_MESSAGE, 'Purchases are restricted on this device.'],
  pending: ['Your purchase is awaiting approval. Pro unlocks as soon as it arrives.'],
  none: [NOTHING_TO_RESTORE_MESSAGE],
  revoked: [NOTHING_TO_RESTORE_MESSAGE],
  unsaved: [
    'The store’s answer couldn’t be saved. Tap Restore to try again; it never charges you.',
  ],
};

const REQUEST_LABELS = { buy: 'Buy', restore: 'Restore' };

const PurchaseControls = ({ isPrimary = false }) => {
  const { price, activeRequest, sendRequest } = useBilling();
  const [outcome, setOutcome] = useState(null);

  const handleRequest = async (request) => {
    setOutcome(null);
    setOutcome(await sendRequest(request));
  };

  return (
    <>
      <AppText variant="small" tone="gold">
        {price ? `One payment of ${price}` : 'One payment'}, never a subscription.
      </AppText>
      {OUTCOME_MESSAGES[outcome]?.map((message) => (
        <AlertText key={message} text={message} tone={outcome === 'pending' ? 'text' : 'warning'} />
      ))}
      <View style={commonStyles.equalRow}>
        {Object.entries(REQUEST_LABELS).map(([request, label]) => (
          <ActionButton
            key={request}
            label={label}
            variant={isPrimary && request === 'buy' ? 'primary' : 'secondary'}
            size="compact"
            style={commonStyles.fill}
            isBusy={activeRequest === request}
            isDisabled={activeRequest !== null}
            onPress={() => handleRequest(request)}
          />
        ))}
      </View>
    </>
  );
};

PurchaseControls.propTypes = { isPrimary: PropTypes.bool };

export default PurchaseControls;
