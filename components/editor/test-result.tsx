import type { TFunction } from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardList } from '@/components/ui/card';
import { ScrollTarget } from '@/components/ui/form-scroll-view';
import { Icon } from '@/components/ui/icon';
import { describeProblem } from '@/domain/text/problem-text';
import { useColors } from '@/hooks/use-colors';
import type { ConnectionTestState } from '@/hooks/use-connection-test';
import type { SetupPage } from '@/hooks/use-setup-page-url';
import type { ServerErrorKind } from '@/types/server-error';

import { MessageRow } from './message-row';
import { SetupPageButton } from './setup-page-button';

type TestResultProps = {
  state: ConnectionTestState;
  onOpenHeaders: () => void;
};

/** The page of Coolify on which each problem is fixed. */
const PAGES_BY_PROBLEM: Partial<Record<ServerErrorKind, SetupPage>> = {
  tokenRejected: 'tokens',
  tokenExceedsRole: 'tokens',
  tokenCannotRead: 'tokens',
  missingAbility: 'tokens',
  forbidden: 'tokens',
  apiDisabled: 'apiSettings',
  ipNotAllowed: 'apiSettings',
};

const WARNING_ICON = <Icon name="alert-circle" color="warning" />;

function getTitle(state: ConnectionTestState, t: TFunction): string {
  if (state.status === 'testing') return t('editor.result.testing');
  if (state.status === 'failed') return describeProblem(state.problem, t).title;
  return t('editor.result.connected', { version: state.report.version });
}

function ResultCard({ state, onOpenHeaders }: TestResultProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  if (state.status === 'testing') {
    const spinner = <ActivityIndicator color={colors.textSecondary} />;
    return (
      <Card>
        <MessageRow marker={spinner} title={getTitle(state, t)} />
      </Card>
    );
  }
  if (state.status === 'failed') {
    const page = PAGES_BY_PROBLEM[state.problem.kind];
    return (
      <Card>
        <MessageRow marker={WARNING_ICON} {...describeProblem(state.problem, t)}>
          {page && <SetupPageButton page={page} />}
          {state.problem.kind === 'loginProxy' && (
            <Button
              variant="secondary"
              size="compact"
              label={t('editor.headers.open')}
              onPress={onOpenHeaders}
            />
          )}
        </MessageRow>
      </Card>
    );
  }

  const { appCount, missingCapabilities } = state.report;
  return (
    <CardList>
      <MessageRow
        marker={<Icon name="checkmark-circle" color="textSecondary" />}
        title={getTitle(state, t)}
        message={t('editor.result.appCount', { count: appCount })}
      />
      {missingCapabilities.map((capability) => (
        <MessageRow
          key={capability}
          marker={WARNING_ICON}
          title={t(`editor.result.${capability}.title`)}
          message={t(`editor.result.${capability}.message`)}
        >
          {capability === missingCapabilities.at(-1) && <SetupPageButton page="tokens" />}
        </MessageRow>
      ))}
    </CardList>
  );
}

/** Scrolls into view and is announced to a screen reader, since Test is away from it. */
export function TestResult(props: TestResultProps): ReactElement {
  const { t } = useTranslation();
  const title = getTitle(props.state, t);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ScrollTarget>
      <ResultCard {...props} />
    </ScrollTarget>
  );
}
