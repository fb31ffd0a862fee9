import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/screen';
import { SIZES } from '@/constants/theme';
import { createLogFileName } from '@/domain/log/log-file-name';
import { useLogScroll } from '@/hooks/log-scroll/use-log-scroll';
import { useColors } from '@/hooks/use-colors';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useLogSession, useOpenLogPage } from '@/hooks/use-log-session';
import { useLogSharing } from '@/hooks/use-log-sharing';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';

import { LogHeader } from './log-header';
import { LogList } from './log-list';
import { LogNotice } from './log-notice';
import { LogOverlay } from './log-overlay';
import { LogPlaceholder } from './log-placeholder';
import { LogToolbar } from './log-toolbar';

type LogViewerProps = {
  server: Server;
  resource: Resource;
  /** Absent for the runtime log. */
  deploymentUuid?: string;
};

/** The whole screen of a deployment's log or an app's runtime log. */
export function LogViewer({ server, resource, deploymentUuid }: LogViewerProps): ReactElement {
  const colors = useColors();
  const reference = { serverId: server.id, resourceUuid: resource.uuid, deploymentUuid };
  const session = useLogSession(reference);
  const state = useStore(session);
  const scroll = useLogScroll();
  const sharing = useLogSharing(session, createLogFileName(resource.name, deploymentUuid));
  const openInCoolify = useOpenLogPage(server, resource, deploymentUuid);
  const isKeyboardVisible = useIsKeyboardVisible();

  const { document, options, searchResult } = state;
  const { scrollToRow, scrollToRowIfFollowing } = scroll;
  const hasRows = document !== null && document.rowCount > 0;
  const causeRow = state.cause === 'none' ? null : state.cause;
  const currentMatch = searchResult?.matches[state.currentMatchIndex] ?? null;
  const { rowIndex: matchRowIndex, column: matchColumn } = currentMatch ?? {};
  const stateProps = { state, reference, onRetry: session.refresh, onOpenInCoolify: openInCoolify };

  useEffect(() => {
    if (causeRow) scrollToRowIfFollowing(causeRow.index);
  }, [causeRow, scrollToRowIfFollowing]);

  useEffect(() => {
    if (matchRowIndex !== undefined) scrollToRow(matchRowIndex);
  }, [matchRowIndex, matchColumn, scrollToRow]);

  function moveToMatch(offset: 1 | -1): void {
    // An only match stays the current one, and the user can have scrolled away from it.
    if (currentMatch && searchResult?.matches.length === 1) scrollToRow(currentMatch.rowIndex);
    session.moveToMatch(offset);
  }

  return (
    <Screen>
      <LogHeader {...stateProps} onChangeOptions={session.setOptions} />
      {hasRows ? (
        <>
          {!isKeyboardVisible && <LogNotice {...stateProps} onShowRow={scrollToRow} />}
          <View
            style={[
              styles.log,
              { backgroundColor: colors.logBackground, borderColor: colors.border },
            ]}
          >
            <LogList
              document={document}
              options={options}
              searchResult={searchResult}
              currentMatch={currentMatch}
              causeRowIndex={causeRow?.index}
              scroll={scroll}
              onCopyLine={sharing.copyLine}
            />
            <LogOverlay state={state} onFollowEnd={scroll.isFollowing ? null : scroll.followEnd} />
          </View>
          <LogToolbar
            state={state}
            sharing={sharing}
            onChangeQuery={session.search}
            onMoveToMatch={moveToMatch}
          />
        </>
      ) : (
        <LogPlaceholder {...stateProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  log: { flex: 1, borderTopWidth: SIZES.border },
});
