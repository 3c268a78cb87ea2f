/** The distances between neighbouring points on a time axis `width` long. */
export function gapsByDate(points: { at: number }[], width: number): number[] {
  // Points keep their order when the clock was set back, and those of one instant stand a millisecond apart.
  const waits = points.slice(1).map(({ at }, index) => Math.max(1, at - points[index]!.at));
  const total = waits.reduce((sum, wait) => sum + wait, 0);
  return waits.map((wait) => (width * wait) / total);
}
