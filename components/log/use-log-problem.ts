import { useTranslation } from 'react-i18next';

import { getProblemIcon } from '@/components/status/problem-appearance';
import type { IconName } from '@/components/ui/icon';
import { MAX_RESPONSE_MEGABYTES } from '@/constants/limits';
import type { Tone } from '@/constants/theme';
import { describeProblem, type ProblemText } from '@/domain/text/problem-text';
import { useProblemAction } from '@/hooks/use-problem-action';
import type { LogState } from '@/services/log/log-state';
import type { LogReference } from '@/services/log.service';
import type { LabelledAction } from '@/types/labelled-action';
import type { ServerProblem } from '@/types/server-error';

export type LogStateProps = {
  state: LogState;
  reference: LogReference;
  onRetry: () => void;
  onOpenInCoolify: () => void;
};

/** The props of a `Banner` or an `EmptyState`. */
interface ProblemDescription extends ProblemText {
  icon: IconName;
  tone: Tone;
  action?: LabelledAction;
}

const MISSING_PERMISSION: ServerProblem = { kind: 'missingAbility' };

/** Why the log cannot be read, and the next step. Null when it can. */
export function useLogProblem({
  state,
  reference,
  onRetry,
  onOpenInCoolify,
}: LogStateProps): ProblemDescription | null {
  const { t } = useTranslation();
  const problem =
    state.problem ?? (state.unavailableReason === 'noPermission' ? MISSING_PERMISSION : null);
  const action = useProblemAction(reference.serverId, problem, {
    onPress: onRetry,
    isLoading: state.isReading,
  });

  if (!problem) return null;

  switch (problem.kind) {
    case 'missingAbility':
      return {
        icon: 'lock-closed-outline',
        tone: 'warning',
        title: t('log.noPermission.title'),
        message: t('log.noPermission.message'),
        action,
      };
    case 'notFound':
      return {
        icon: 'help-outline',
        tone: 'neutral',
        title: t('log.notFound.title'),
        message: t('log.notFound.message'),
        action,
      };
    case 'tooLarge':
      return {
        icon: 'document-text-outline',
        tone: 'warning',
        title: t('log.tooLarge.title'),
        message: t('log.tooLarge.message', { limit: MAX_RESPONSE_MEGABYTES }),
        action: { label: t('log.openInCoolify'), onPress: onOpenInCoolify },
      };
    default:
      return {
        icon: getProblemIcon(problem),
        tone: 'warning',
        action,
        ...describeProblem(problem, t),
      };
  }
}
