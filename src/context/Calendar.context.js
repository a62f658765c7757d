import { createContext } from 'react';

const CalendarContext = createContext(null);

export default CalendarContext;
