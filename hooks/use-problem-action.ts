import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { needsServerEdit } from '@/domain/server-problems';
import type { LabelledAction } from '@/types/labelled-action';
import type { ServerProblem } from '@/types/server-error';

/** The server editor where that is the remedy, otherwise `retry`. */
export function useProblemAction(
  serverId: string,
  problem: ServerProblem | null,
  retry: Omit<LabelledAction, 'label'>,
): LabelledAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!problem || !needsServerEdit(problem)) return { label: t('common.retry'), ...retry };
  return {
    label: t(problem.kind === 'tokenMissing' ? 'common.enterToken' : 'common.editServer'),
    onPress: () => navigation.navigate('ServerEditor', { serverId }),
  };
}
