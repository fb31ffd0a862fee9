import type { TFunction } from 'i18next';

import type { ToastContent } from '@/hooks/use-toast';
import type { Action, ActionOutcome, ActionResult, ActionType } from '@/types/action';
import type { Resource } from '@/types/resource';

import { summarizeProblem } from './problem-text';
import { shortenCommit } from '../deployments/deployments';

/** Marks where the server's name goes, so that the name itself is never parsed. */
const SERVER_PLACEHOLDER = '\uFFFC';

interface ConfirmationText {
  title: string;
  /** The message is these two parts, with the server's name between them. */
  beforeServer: string;
  afterServer: string;
}

interface ToastContext {
  name: string;
  isDemo: boolean;
  t: TFunction;
}

export function describeConfirmation(
  action: Action,
  { name, kind }: Pick<Resource, 'name' | 'kind'>,
  t: TFunction,
): ConfirmationText {
  const { type } = action;
  const commit = type === 'rollBack' ? shortenCommit(action.commit) : '';
  // An app is started by a deployment, a service or database without one.
  const hasAppWording = kind === 'application' && (type === 'start' || type === 'stop');
  const message = t(`actions.effect.${hasAppWording ? (`${type}App` as const) : type}`, {
    server: SERVER_PLACEHOLDER,
  });
  const [beforeServer = '', afterServer = ''] = message.split(SERVER_PLACEHOLDER);
  return { title: t(`actions.question.${type}`, { name, commit }), beforeServer, afterServer };
}

function describeSuccess(title: string, { isDemo, t }: ToastContext): ToastContent {
  return { kind: 'success', title, message: isDemo ? t('actions.simulated') : undefined };
}

export function describeResult(
  actionType: ActionType,
  result: ActionResult,
  context: ToastContext,
): ToastContent {
  const { name, t } = context;
  const refusedTitle = t(`actions.refused.${actionType}`, { name });
  switch (result.type) {
    case 'accepted':
      return describeSuccess(t(`actions.accepted.${actionType}`, { name }), context);
    case 'notQueued':
      return { kind: 'error', title: refusedTitle, message: t('actions.notQueued') };
    case 'refused':
      return { kind: 'error', title: refusedTitle, message: summarizeProblem(result.problem, t) };
    case 'alreadyQueued':
    case 'busy':
    case 'unknown':
      return {
        kind: result.type === 'unknown' ? 'error' : 'info',
        title: t(`actions.${result.type}.title`, { name }),
        message: t(`actions.${result.type}.message`),
      };
  }
}

export function describeOutcome(outcome: ActionOutcome, context: ToastContext): ToastContent {
  const { name, t } = context;
  if (outcome.type !== 'deploymentEnded') {
    const title = t(`actions.${outcome.type}.${outcome.actionType}`, { name });
    return outcome.type === 'statusReached'
      ? describeSuccess(title, context)
      : { kind: 'error', title, message: t('actions.statusTimedOutHint') };
  }
  if (outcome.status === 'finished') {
    return describeSuccess(t(`actions.finished.${outcome.kind}`, { name }), context);
  }
  if (outcome.status === 'failed') {
    const title = t(`incidents.failed.${outcome.kind}`, { name });
    return { kind: 'error', title, message: t('actions.failedHint') };
  }
  return { kind: 'info', title: t('actions.accepted.cancel', { name }) };
}
