import { useEffect, useState } from 'react';

/** The time, renewed whenever the clock passes a multiple of `period`. */
export function useNow(period: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      setNow(Date.now());
      timer = setTimeout(tick, period - (Date.now() % period));
    };
    tick();
    return () => clearTimeout(timer);
  }, [period]);
  return now;
}
