import BillingContext from '../context/Billing.context';
import useRequiredContext from './useRequiredContext';

/** Returns `{ price, activeRequest, sendRequest }`. Whether Pro is unlocked is in `useSettings`. */
const useBilling = () => useRequiredContext(BillingContext, 'BillingProvider');

export default useBilling;
