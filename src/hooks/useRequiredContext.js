import { useContext } from 'react';

const useRequiredContext = (context, providerName) => {
  const value = useContext(context);
  if (value === null) throw new Error(`No ${providerName} above this component`);
  return value;
};

export default useRequiredContext;
