import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { screenStyles } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useResource } from '@/hooks/use-resources';

import { CauseCard } from './cause-card';
import { type LogStateProps, useLogProblem } from './use-log-problem';

type LogNoticeProps = LogStateProps & {
  onShowRow: (rowIndex: number) => void;
};

/** The one thing to know about the rows below: why they have stopped, or the likely cause. */
export function LogNotice({ onShowRow, ...props }: LogNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const problem = useLogProblem(props);
  const { cause, isReconnecting, unavailableReason } = props.state;
  const resource = useResource(props.reference);
  // From 4.5.1 Coolify also sends the runtime log of a crashed container, like a running one's.
  const hasCrashed = props.reference.deploymentUuid === undefined && resource?.hasCrashed;

  function renderNotice(): ReactElement | null {
    if (problem && !isReconnecting) return <Banner {...problem} />;
    if (unavailableReason === 'notRunning' || hasCrashed) {
      return (
        <Banner
          icon="pause-outline"
          tone="neutral"
          title={t('log.notRunning.exitedTitle')}
          message={t('log.notRunning.exitedMessage')}
        />
      );
    }
    if (cause === 'none') {
      return (
        <Banner
          icon="help-circle-outline"
          tone="neutral"
          title={t('log.cause.noneTitle')}
          message={t('log.cause.noneMessage')}
        />
      );
    }
    return cause && <CauseCard cause={cause} onPress={() => onShowRow(cause.index)} />;
  }

  const notice = renderNotice();
  return notice && <View style={[screenStyles.column, styles.notice]}>{notice}</View>;
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.md },
});
