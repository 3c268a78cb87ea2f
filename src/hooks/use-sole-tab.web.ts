import { useEffect, useState } from 'react';

const LOCK = 'math-puzzle-alarm-clock';

/** Two tabs would ring twice and overwrite each other's records, so a second waits. Null until that is known. */
export function useIsSoleTab(): boolean | null {
  const [isSole, setIsSole] = useState<boolean | null>(null);
  useEffect(() => {
    const holdForGood = (): Promise<never> => new Promise(() => setIsSole(true));
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return holdForGood();
      setIsSole(false);
      return navigator.locks.request(LOCK, holdForGood);
    });
  }, []);
  return isSole;
}
