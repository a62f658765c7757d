import { useCallback, useEffect, useMemo, useReducer } from 'react';
import PropTypes from 'prop-types';
import { RESTRICTED_ERROR_CODE } from '../constants/billing.constants';
import BillingContext from '../context/Billing.context';
import useCalendar from '../hooks/useCalendar';
import useDatabase from '../hooks/useDatabase';
import { billingReducer, INITIAL_BILLING_STATE } from '../reducers/billing.reducer';
import { saveEntitlement } from '../services/settings.db.js';

// Background checks repeat at every launch and return to the foreground, and never show an error.
const ignoreBackgroundFailure = () => {};

/**
 * Resolves to 'active', 'none', an entitlement reason, 'restricted', 'unavailable' or 'unsaved'.
 */
const runStoreRequest = async (database, callStore) => {
  let entitlement;
  try {
    entitlement = await callStore();
  } catch (error) {
    return error.code === RESTRICTED_ERROR_CODE ? 'restricted' : 'unavailable';
  }
  try {
    await saveEntitlement(database, entitlement);
  } catch {
    return 'unsaved';
  }
  return entitlement.active ? 'active' : (entitlement.reason ?? 'none');
};

const BillingProvider = ({ billing, children }) => {
  const database = useDatabase();
  const { foregroundCount } = useCalendar();
  const [state, dispatch] = useReducer(billingReducer, INITIAL_BILLING_STATE);

  useEffect(() => {
    const handleEntitlement = (entitlement) =>
      saveEntitlement(database, entitlement).catch(ignoreBackgroundFailure);
    const unsubscribe = billing.subscribe(handleEntitlement);
    billing.getEntitlement().then(handleEntitlement, ignoreBackgroundFailure);
    billing
      .getPrice()
      .then((price) => dispatch({ type: 'priceLoaded', price }), ignoreBackgroundFailure);
    return unsubscribe;
  }, [billing, database, foregroundCount]);

  const sendRequest = useCallback(
    async (request) => {
      dispatch({ type: 'requestStarted', request });
      const outcome = await runStoreRequest(database, billing[request]);
      dispatch({ type: 'requestEnded' });
      return outcome;
    },
    [billing, database],
  );

  const value = useMemo(() => ({ ...state, sendRequest }), [state, sendRequest]);

  return <BillingContext value={value}>{children}</BillingContext>;
};

BillingProvider.propTypes = {
  billing: PropTypes.object.isRequired,
  children: PropTypes.node.isRequired,
};

export default BillingProvider;
