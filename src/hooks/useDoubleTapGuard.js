import DoubleTapContext from '../context/DoubleTap.context';
import useRequiredContext from './useRequiredContext';

/**
 * Returns `blockSecondTap()`. Call it when a tap replaces the control under the finger, so that the
 * second half of a double tap cannot log a ball or save a form.
 */
const useDoubleTapGuard = () => useRequiredContext(DoubleTapContext, 'DoubleTapProvider');

export default useDoubleTapGuard;
