import { createContext } from 'react';

const DatabaseContext = createContext(null);

export default DatabaseContext;
