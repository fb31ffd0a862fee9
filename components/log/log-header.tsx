import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { LogOptions } from '@/domain/log/log-document';
import { describePreview } from '@/domain/text/resource-text';
import { useDistinctName } from '@/hooks/use-resources';
import { joinLabels } from '@/utils/join-labels';

import { DeploymentSubtitle } from './deployment-subtitle';
import { LogMenu } from './log-menu';
import type { LogStateProps } from './use-log-problem';

type LogHeaderProps = LogStateProps & {
  onChangeOptions: (options: Partial<LogOptions>) => void;
};

export function LogHeader({
  state,
  reference,
  onChangeOptions,
  onOpenInCoolify,
}: LogHeaderProps): ReactElement {
  const { t } = useTranslation();
  const name = useDistinctName(reference);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { deployment, phase, document, problem, unavailableReason } = state;
  const isLive = document !== null && problem === null && unavailableReason === null;
  const subtitle =
    reference.deploymentUuid === undefined
      ? joinLabels(t('log.runtimeTitle'), isLive && t('log.live'))
      : deployment && (
          <DeploymentSubtitle serverId={reference.serverId} deployment={deployment} phase={phase} />
        );

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <>
      <ScreenHeader
        title={joinLabels(name, deployment && describePreview(deployment, t))}
        subtitle={subtitle ?? t('log.deploymentTitle')}
        actions={
          <IconButton icon="ellipsis-horizontal" label={t('log.menu.title')} onPress={openMenu} />
        }
      />
      {isMenuOpen && (
        <LogMenu
          reference={reference}
          options={state.options}
          onChangeOptions={onChangeOptions}
          onOpenInCoolify={onOpenInCoolify}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
