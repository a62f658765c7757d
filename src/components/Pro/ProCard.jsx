import { Platform } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../AppText';
import Panel from '../Panel';
import PurchaseControls from './PurchaseControls';

const SOURCE_MESSAGES = {
  purchase: 'Thank you. It’s yours for good.',
  legacy: 'Yours for good, because you bought Strikebook before it was free.',
  family: 'Shared with you by your family.',
};

const ProCard = ({ proUnlocked, proSource }) => (
  <Panel isLead caption="Strikebook Pro">
    {proUnlocked ? (
      <>
        <AppText variant="heading" tone="gold">
          Pro active
        </AppText>
        <AppText variant="small" tone="quiet">
          {SOURCE_MESSAGES[proSource]}
        </AppText>
      </>
    ) : (
      <>
        <AppText>
          See what to practise next, your score trend, your putting against the tour and your shot
          pattern, and export it all.
          {Platform.OS === 'ios' && ' Works with Family Sharing.'}
        </AppText>
        <PurchaseControls />
      </>
    )}
  </Panel>
);

ProCard.propTypes = {
  proUnlocked: PropTypes.bool.isRequired,
  proSource: PropTypes.string.isRequired,
};

export default ProCard;
