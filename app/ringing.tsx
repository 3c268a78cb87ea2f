import type { ReactElement } from 'react';

import { ProblemCaption } from '../src/components/problem-caption';
import { GoodMorning } from '../src/components/ringing/good-morning';
import { ProblemBoundary } from '../src/components/ringing/problem-boundary';
import { SessionBar } from '../src/components/ringing/session-bar';
import { StopPanel } from '../src/components/ringing/stop-panel';
import { Board } from '../src/components/screen';
import { MissNotice } from '../src/components/solver/miss-notice';
import { Solver } from '../src/components/solver/solver';
import { useUses24Hours } from '../src/hooks/use-clock-style';
import { useRingSession } from '../src/hooks/use-ring-session';

export default function RingingScreen(): ReactElement | null {
  const ring = useRingSession();
  const uses24Hours = useUses24Hours();
  const { session, internalLevel, hasUnsavedChanges } = ring;
  if (!session) return null;
  if (session.state === 'solved') {
    return <GoodMorning {...{ session, internalLevel, hasUnsavedChanges }} onDone={ring.dismissGreeting} />;
  }

  const { problem, missedAnswer, rules, state } = session;
  return (
    <Board>
      <SessionBar session={session} onLowerLevel={ring.lowerLevel} onGiveUp={ring.giveUp} />
      <ProblemBoundary seed={problem.seed} onReplace={ring.replaceProblem}>
        <Solver
          {...ring.answering}
          problem={problem}
          notation={rules.logNotation}
          notice={missedAnswer ? <MissNotice answer={missedAnswer} /> : <ProblemCaption problem={problem} />}
          cover={
            state === 'solving' ? undefined : <StopPanel {...{ session, uses24Hours }} onStop={ring.stop} />
          }
        />
      </ProblemBoundary>
    </Board>
  );
}
