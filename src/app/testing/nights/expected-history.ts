// The attempts that the sleeper made, and the levels that follow from them.
import assert from 'node:assert/strict';

export function expectHistory(startingLevel: number) {
  const attempts = [];
  const snapshots = [];
  const levels = new Map();
  const levelOf = (topicId) => levels.get(topicId) ?? startingLevel;

  return {
    add({ seed, topicId }, correct: boolean) {
      attempts.push(`${seed} ${correct}`);
      const level = Math.min(10, Math.max(1, levelOf(topicId) + (correct ? 0.25 : -0.5)));
      if (level !== levelOf(topicId)) snapshots.push(`${topicId} ${level}`);
      levels.set(topicId, level);
    },
    check(entries, topics) {
      const stored = (kind, line) => entries.filter((entry) => entry.kind === kind).map(line);
      assert.deepEqual(
        stored('attempt', ({ seed, correct }) => `${seed} ${correct}`),
        attempts,
        '5: an attempt is lost or doubled',
      );
      assert.deepEqual(
        stored('snapshot', ({ topicId, internalLevel }) => `${topicId} ${internalLevel}`),
        snapshots,
        '5: a level change is lost or doubled',
      );
      for (const { id, internalLevel } of topics)
        assert.equal(internalLevel, levelOf(id), '5: a level is wrong');
    },
  };
}
