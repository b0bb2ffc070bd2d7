import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Tells a screen reader when `text` changes, unless another screen covers this one. */
export const useChangeAnnouncement = (
  text: string,
  {announceOnMount = false} = {},
): void => {
  const navigation = useContext(NavigationContext);
  const previousText = useRef(announceOnMount ? null : text);
  useEffect(() => {
    if (text !== previousText.current && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [navigation, text]);
};
