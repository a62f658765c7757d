import { getLocalDay } from '../helpers/day.helper';

export const calendarReducer = (state, action) => {
  const today = getLocalDay(action.now);
  switch (action.type) {
    case 'ticked':
      return today === state.today ? state : { ...state, today };
    case 'foregrounded':
      return { today, foregroundCount: state.foregroundCount + 1 };
    default:
      throw new Error(`Unknown calendar action type "${action.type}"`);
  }
};
