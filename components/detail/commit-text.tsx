import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { shortenCommit } from '@/domain/deployments/deployments';

type CommitTextProps = {
  commit: string | null;
};

/** Starts a subtitle with the short commit and a separator. Renders nothing without a commit. */
export function CommitText({ commit }: CommitTextProps): ReactElement | null {
  if (commit === null) return null;
  return (
    <>
      <AppText variant="code" color="textSecondary">
        {shortenCommit(commit)}
      </AppText>
      {' · '}
    </>
  );
}
