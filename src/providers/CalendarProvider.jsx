import { useCallback, useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import PropTypes from 'prop-types';
import CalendarContext from '../context/Calendar.context';
import { getLocalDay } from '../helpers/day.helper';
import useMinuteTick from '../hooks/useMinuteTick';
import { calendarReducer } from '../reducers/calendar.reducer';

const createInitialState = () => ({ today: getLocalDay(Date.now()), foregroundCount: 0 });

const CalendarProvider = ({ children }) => {
  const [calendar, dispatch] = useReducer(calendarReducer, null, createInitialState);

  useMinuteTick(useCallback((now) => dispatch({ type: 'ticked', now }), []));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch({ type: 'foregrounded', now: Date.now() });
    });
    return () => subscription.remove();
  }, []);

  return <CalendarContext value={calendar}>{children}</CalendarContext>;
};

CalendarProvider.propTypes = { children: PropTypes.node.isRequired };

export default CalendarProvider;
