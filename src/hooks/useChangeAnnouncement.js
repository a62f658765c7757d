import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak `text` each time it changes. iOS has no live regions. */
const useChangeAnnouncement = (text) => {
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
};

export default useChangeAnnouncement;
