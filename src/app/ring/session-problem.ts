import { MIN_LEVEL, type LogNotation, type Problem, type TopicId } from '../../database/vocabulary';
import { drawProblem } from '../problems';

interface Request {
  topicId: TopicId;
  level: number;
  seed: string;
  notation: LogNotation;
  previous: Problem | null;
}

/** Should a generator fail, the sleeper gets the nearest problem that can be drawn. */
export function drawSessionProblem(request: Request): Problem {
  const lowest = { ...request, level: MIN_LEVEL };
  for (const attempt of [request, { ...request, seed: `${request.seed}+` }, lowest]) {
    try {
      return drawProblem(attempt);
    } catch {
      continue;
    }
  }
  return drawProblem({
    ...lowest,
    topicId: request.topicId === 'determinant' ? 'polynomial' : 'determinant',
  });
}
