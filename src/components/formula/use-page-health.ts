import { useCallback, useEffect, useState } from 'react';

const MAX_RESTARTS = 2;
/** A page that has drawn nothing by now gives way to text, until it does. */
const PATIENCE_MS = 1500;

interface PageHealth {
  /** Changes when a fresh page must be mounted. Undefined once restarting has proved useless. */
  pageKey: number | undefined;
  /** The height of what the page has drawn, if it has. */
  height: number | undefined;
  needsText: boolean;
  onReport: (report: string) => void;
  onDeath: () => void;
}

/** Follows a web view that may load slowly, never load, or be killed by the system. */
export function usePageHealth(): PageHealth {
  const [deaths, setDeaths] = useState(0);
  const [height, setHeight] = useState<number>();
  const [isLate, setIsLate] = useState(false);
  const hasDrawn = height !== undefined;

  useEffect(() => {
    if (hasDrawn) return;
    const timer = setTimeout(() => setIsLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [hasDrawn]);

  const onReport = useCallback((report: string) => {
    setHeight((JSON.parse(report) as { height: number }).height);
  }, []);
  const onDeath = useCallback(() => {
    setHeight(undefined);
    setDeaths((count) => count + 1);
  }, []);

  return {
    pageKey: deaths <= MAX_RESTARTS ? deaths : undefined,
    height,
    needsText: !hasDrawn && (isLate || deaths > 0),
    onReport,
    onDeath,
  };
}
