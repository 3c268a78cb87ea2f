import type { Attempt } from '../database/schemas';
import type { Draft, Problem } from '../database/vocabulary';

const drafts = new Map<Attempt['source'], Draft & { seed?: string }>();

export interface KeptDraft {
  initialDraft?: Draft;
  onDraftChange: (draft: Draft) => void;
}

/** Keeps a half-typed answer in memory while its screen is away. Typing redraws nothing through it. */
export function keptDraft(source: Attempt['source'], problem?: Problem | null): KeptDraft {
  const draft = drafts.get(source);
  return {
    initialDraft: draft?.seed === problem?.seed ? draft : undefined,
    onDraftChange: (typed) => drafts.set(source, { ...typed, seed: problem?.seed }),
  };
}
