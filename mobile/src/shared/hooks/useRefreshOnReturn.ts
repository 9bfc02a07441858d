import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `refresh` each time the person comes back to this screen from another. */
export function useRefreshOnReturn(refresh: () => unknown): void {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(refresh);
  useEffect(() => {
    let left = false;
    const stops = [
      navigation.addListener('blur', () => {
        left = true;
      }),
      navigation.addListener('focus', () => left && onReturn()),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation]);
}
