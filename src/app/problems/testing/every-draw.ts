import type { Family, Posed } from '../family';

/** Everything that a family can pose, by running it through each sequence of picks like an odometer. */
export function* everyDraw(family: Family): Generator<Posed> {
  const wheels: { at: number; size: number }[] = [];
  do {
    let depth = 0;
    const posed = family({
      pick: (items) => items[(wheels[depth++] ??= { at: 0, size: items.length }).at]!,
    });
    if (posed) yield posed;
    while (wheels.length > 0 && ++wheels.at(-1)!.at === wheels.at(-1)!.size) wheels.pop();
  } while (wheels.length > 0);
}
