import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { addDays, getDayStartTimestamp, getLocalDate, type IsoDate } from '@/domain/dates/iso-date';

const CurrentDateContext = createContext<IsoDate | null>(null);

type CurrentDateProviderProps = { children: ReactNode };

/** Advances the date at local midnight and when the app returns to the foreground. */
export function CurrentDateProvider({ children }: CurrentDateProviderProps) {
  const { clock } = useServices();
  const [currentDate, setCurrentDate] = useState(() => getLocalDate(clock.getTimestamp()));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshDate() {
      const timestamp = clock.getTimestamp();
      const date = getLocalDate(timestamp);
      setCurrentDate(date);
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshDate, getDayStartTimestamp(addDays(date, 1)) - timestamp);
    }

    refreshDate();
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock]);

  return <CurrentDateContext value={currentDate}>{children}</CurrentDateContext>;
}

export function useCurrentDate(): IsoDate {
  return useRequiredContext(CurrentDateContext, 'CurrentDateContext');
}
