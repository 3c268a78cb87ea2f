// Covers a region with rays from the origin, knowing nothing of it but the conditions on display.

import type { Region } from '../../../utils/expression/statement';
import { compile, type Numeric, type Point, unbound } from './numeric';
import { gaussRule, type Piece, smoothPieces } from './quadrature';

type Direction = readonly [x: number, y: number, z: number];

/** The part of one ray that lies in the region, with the ray's share of the angle. */
export interface Chord extends Piece {
  direction: Direction;
  weight: number;
}

const RULES = { 2: gaussRule(48), 3: gaussRule(28) };
const FAR = 1000;
/** A full turn that starts on no axis or diagonal, where a boundary might lie. */
const TURN = { from: -0.1234, to: 2 * Math.PI - 0.1234 };

export function moveAlong(point: Point, direction: Direction, distance: number): Point {
  point.x = direction[0] * distance;
  point.y = direction[1] * distance;
  point.z = direction[2] * distance;
  return point;
}

/** Functions that are all at least 0 inside the region. */
function conditionsOf(region: Region): Numeric[] {
  if (region.kind === 'inequalities') {
    return region.inequalities.flatMap(({ relation, sides }) => {
      const rising = (relation === '≤' ? sides : [...sides].reverse()).map(compile);
      return rising.slice(1).map((upper, index) => (point: Point) => upper(point) - rising[index]!(point));
    });
  }
  return region.corners.map(([ax, ay], index, corners) => {
    const [bx, by] = corners[(index + 1) % 3]!;
    const side = (x: number, y: number): number => (bx - ax) * (y - ay) - (by - ay) * (x - ax);
    const inward = side(...corners[(index + 2) % 3]!);
    return (point) => inward * side(point.x, point.y);
  });
}

/** The distances at which a condition changes sign. Along a ray, lines, planes and quadrics are parabolas. */
function crossings(along: (distance: number) => number): number[] {
  const [c, one, two] = [along(0), along(1), along(2)];
  const a = (two - 2 * one + c) / 2;
  const b = one - c - a;
  if (!(Math.abs(9 * a + 3 * b + c - along(3)) < 1e-9))
    throw new Error('A boundary is of too high a degree.');
  const q = -(b + (b < 0 ? -1 : 1) * Math.sqrt(b * b - 4 * a * c)) / 2;
  return [q / a, c / q].filter((distance) => distance > 1e-10 && distance < FAR);
}

export function chordsOf(region: Region, dimension: 2 | 3): Chord[] {
  const conditions = conditionsOf(region);
  const point = unbound();

  function spans(direction: Direction): (Piece & { walls: string })[] {
    const stops = conditions
      .flatMap((condition, wall) =>
        crossings((distance) => condition(moveAlong(point, direction, distance))).map((at) => ({ at, wall })),
      )
      .concat({ at: 0, wall: -1 }, { at: FAR, wall: -1 })
      .sort((a, b) => a.at - b.at);
    return stops.slice(1).flatMap((end, index) => {
      const start = stops[index]!;
      moveAlong(point, direction, (start.at + end.at) / 2);
      if (!conditions.every((condition) => condition(point) >= 0)) return [];
      if (end.at === FAR) throw new Error('The region is unbounded.');
      return [{ from: start.at, to: end.at, walls: `${start.wall}>${end.wall}` }];
    });
  }

  const wallsMet = (direction: Direction): string =>
    spans(direction)
      .map(({ walls }) => walls)
      .join();
  const chords = (direction: Direction, weight: number): Chord[] =>
    spans(direction).map(({ from, to }) => ({ from, to, direction, weight }));
  const sweep = (pieces: Piece[], visit: (angle: number, weight: number) => Chord[]): Chord[] =>
    pieces.flatMap(({ from, to }) =>
      RULES[dimension].flatMap(({ at, weight }) => visit(from + at * (to - from), weight * (to - from))),
    );

  if (dimension === 2) {
    const flat = (θ: number): Direction => [Math.cos(θ), Math.sin(θ), NaN];
    const pieces = smoothPieces(TURN, (θ) => wallsMet(flat(θ)));
    return sweep(pieces, (θ, weight) => chords(flat(θ), weight));
  }

  const towards = (θ: number, φ: number): Direction => [
    Math.sin(φ) * Math.cos(θ),
    Math.sin(φ) * Math.sin(θ),
    Math.cos(φ),
  ];
  const meridian = (θ: number): Piece[] =>
    smoothPieces({ from: 0, to: Math.PI }, (φ) => wallsMet(towards(θ, φ)));
  // Every solid here is round about the z-axis. One that is not would need its turn cut into pieces too.
  return sweep([TURN], (θ, around) =>
    sweep(meridian(θ), (φ, down) => chords(towards(θ, φ), around * down * Math.sin(φ))),
  );
}
