/** Whether this is the only running copy of the app. On a phone it always is. */
export function useIsSoleTab(): boolean | null {
  return true;
}
