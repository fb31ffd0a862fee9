import type { TFunction } from 'i18next';

import { MAX_RESPONSE_MEGABYTES } from '@/constants/limits';
import type { ServerProblem } from '@/types/server-error';

export interface ProblemText {
  title: string;
  /** The next step. */
  message: string;
}

export function describeProblem(problem: ServerProblem, t: TFunction): ProblemText {
  const { kind, ability, serverMessage } = problem;
  const title = t(`problems.${kind}.title`);
  if (kind === 'rejected' && serverMessage) return { title, message: serverMessage };
  const values = { ability: ability ?? 'deploy', limit: MAX_RESPONSE_MEGABYTES };
  return { title, message: t(`problems.${kind}.message`, values) };
}

/** The cause and the next step, for a message whose title names what failed. */
export function summarizeProblem(problem: ServerProblem, t: TFunction): string {
  const { title, message } = describeProblem(problem, t);
  return `${title}. ${message}`;
}
