import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import DoubleTapContext from '../context/DoubleTap.context';

const DOUBLE_TAP_TIMEOUT_MS = 300;

const DoubleTapProvider = ({ children }) => {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockSecondTap = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (!isBlocking) return undefined;
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isBlocking]);

  return (
    <DoubleTapContext value={blockSecondTap}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </DoubleTapContext>
  );
};

DoubleTapProvider.propTypes = { children: PropTypes.node.isRequired };

export default DoubleTapProvider;
