import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** A refresh redraws the screen, so it waits until the screen has been shown. */
const SHOWN_MS = 250;

/** Calls `refresh` each time the person comes back to this screen from another. */
export function useRefreshOnReturn(refresh: () => unknown): void {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(refresh);
  useEffect(() => {
    let left = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stops = [
      navigation.addListener('blur', () => {
        left = true;
      }),
      navigation.addListener('focus', () => {
        clearTimeout(timer);
        if (left) timer = setTimeout(() => onReturn(), SHOWN_MS);
      }),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation]);
}
