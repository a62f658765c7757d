/** `activeRequest` is 'buy' or 'restore' while the store is working on one. */
export const INITIAL_BILLING_STATE = { price: null, activeRequest: null };

export const billingReducer = (state, action) => {
  switch (action.type) {
    case 'priceLoaded':
      return { ...state, price: action.price };
    case 'requestStarted':
      return { ...state, activeRequest: action.request };
    case 'requestEnded':
      return { ...state, activeRequest: null };
    default:
      throw new Error(`Unknown billing action type "${action.type}"`);
  }
};
