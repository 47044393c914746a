import { createContext, use, useEffect, useState } from "react";
import { toCalendarDate } from "@/utils/calendarDate";
import { usePlatform } from "./PlatformContext";

// Polling also follows a change of the time zone or the clock, which a midnight timer would miss.
const REFRESH_INTERVAL_MS = 30_000;

const TodayContext = createContext(null);

export function TodayProvider({ children }) {
  const { clock, appState } = usePlatform();
  const [today, setToday] = useState(() => toCalendarDate(clock.getNow()));

  useEffect(() => {
    const refreshToday = () => setToday(toCalendarDate(clock.getNow()));
    const intervalId = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribeToForeground(refreshToday);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock, appState]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday() {
  return use(TodayContext);
}
