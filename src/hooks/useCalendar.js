import CalendarContext from '../context/Calendar.context';
import useRequiredContext from './useRequiredContext';

/** Returns `{ today, foregroundCount }`. */
const useCalendar = () => useRequiredContext(CalendarContext, 'CalendarProvider');

export default useCalendar;
