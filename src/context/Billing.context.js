import { createContext } from 'react';

const BillingContext = createContext(null);

export default BillingContext;
