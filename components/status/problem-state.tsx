import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { describeProblem } from '@/domain/text/problem-text';
import { useProblemAction } from '@/hooks/use-problem-action';
import { useRefresh } from '@/hooks/use-refresh';
import type { ServerProblem } from '@/types/server-error';

import { getProblemIcon } from './problem-appearance';

type ProblemStateProps = {
  serverId: string;
  problem: ServerProblem;
};

/** Fills the space of content that could not be loaded. */
export function ProblemState({ serverId, problem }: ProblemStateProps): ReactElement {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useRefresh([serverId]);
  const action = useProblemAction(serverId, problem, { onPress: refresh, isLoading: isRefreshing });
  const text = describeProblem(problem, t);
  return <EmptyState icon={getProblemIcon(problem)} tone="warning" action={action} {...text} />;
}
