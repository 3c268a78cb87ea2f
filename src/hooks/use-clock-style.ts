import { useCalendars } from 'expo-localization';

/** Whether times are written in 24 hours, as they are where the device does not say. */
export function useUses24Hours(): boolean {
  return useCalendars()[0].uses24hourClock ?? true;
}
