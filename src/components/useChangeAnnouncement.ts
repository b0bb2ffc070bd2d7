import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Tells a screen reader when `text` changes, unless it is empty or another screen covers this one. */
export const useChangeAnnouncement = (
  text: string,
  {announceOnMount = false} = {},
): void => {
  const navigation = useContext(NavigationContext);
  const previousText = useRef(announceOnMount ? null : text);
  useEffect(() => {
    const hasChanged = text !== '' && text !== previousText.current;
    if (hasChanged && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [navigation, text]);
};
