import { createContext } from 'react';

const DoubleTapContext = createContext(null);

export default DoubleTapContext;
