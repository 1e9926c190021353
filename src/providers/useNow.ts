import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { msToMidnight, studyDay } from '../utils/progress/studyDays';

/** A time on today's date. It changes only with the date: at midnight, on focus and when the app resumes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    let midnight: ReturnType<typeof setTimeout> | undefined;
    const check = (): void => {
      const time = new Date();
      if (studyDay(time) !== studyDay(now)) setNow(time);
      clearTimeout(midnight);
      midnight = setTimeout(check, msToMidnight(time));
    };
    check();
    const resuming = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(midnight);
      resuming.remove();
    };
  }, [isFocused, now]);

  return now;
}
