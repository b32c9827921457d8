import type { ProblemKind } from '@highbeam/shared';

export const PROBLEM_LABELS: Record<ProblemKind, string> = {
  gone: 'It is gone',
  wrong_position: 'Wrong position',
  wrong_limit: 'Wrong speed limit',
  both_directions: 'It checks both directions',
};
