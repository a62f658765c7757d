/** `data` is undefined until the first result, and keeps its value while a refresh runs. */
export const INITIAL_QUERY_STATE = { data: undefined, error: null, attemptCount: 1 };

export const queryReducer = (state, action) => {
  switch (action.type) {
    case 'resolved':
      return { ...state, data: action.data, error: null };
    case 'rejected':
      return { ...state, error: action.error };
    case 'retried':
      return { ...state, error: null, attemptCount: state.attemptCount + 1 };
    case 'updated':
      return { ...state, data: action.update(state.data) };
    default:
      throw new Error(`Unknown query action type "${action.type}"`);
  }
};
