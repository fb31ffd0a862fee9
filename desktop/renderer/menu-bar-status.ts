import type { TFunction } from 'i18next';

import { countByUrgency } from '@/domain/resources/urgency';
import { isStale } from '@/domain/staleness';
import { describeProblem } from '@/domain/text/problem-text';
import { describeCounts } from '@/domain/text/server-summary';
import type { AppState } from '@/store/app-store';
import { selectPollStatus, selectResources, selectServers } from '@/store/selectors';
import type { Server } from '@/types/server';
import { joinLabels } from '@/utils/join-labels';

import type { MenuBarIcon, MenuBarStatus } from '../ipc/types';

const APP_NAME = 'Pierlight';
const MAX_LISTED_SERVER_COUNT = 5;
/** The Overview's order of urgency. Only current data can say that all is quiet. */
const ICONS_BY_URGENCY: MenuBarIcon[] = ['deploying', 'failing', 'outdated', 'idle'];

interface ServerSummary {
  name: string;
  icon: MenuBarIcon;
  status: string;
}

/** Null when the server's data is current. */
function describeOutdatedData(
  state: AppState,
  serverId: string,
  t: TFunction,
  nowMs: number,
): string | null {
  const { problem } = selectPollStatus(state, serverId);
  const fetchedAt = state.monitors[serverId]?.fetchedAt ?? null;
  if (problem) return describeProblem(problem, t).title;
  if (fetchedAt === null) return t('servers.notChecked');
  const isOld = isStale(fetchedAt, state.preferences.pollSeconds, nowMs);
  return isOld ? t('status.headline.outdated') : null;
}

function summarizeServer(
  state: AppState,
  { id, name }: Server,
  t: TFunction,
  nowMs: number,
): ServerSummary {
  const resources = selectResources(state, id);
  const { deploying, failing } = countByUrgency(resources);
  const outdatedText = describeOutdatedData(state, id, t, nowMs);
  // A failure is shown until a poll finds it fixed. A deployment in outdated data may have ended.
  if (outdatedText !== null) {
    const failingText = failing > 0 && t('status.count.failing', { count: failing });
    const icon = failing > 0 ? 'failing' : 'outdated';
    return { name, icon, status: joinLabels(outdatedText, failingText) };
  }
  const status = describeCounts(resources, t) || t('status.headline.empty');
  if (deploying > 0) return { name, icon: 'deploying', status };
  return { name, icon: failing > 0 ? 'failing' : 'idle', status };
}

/** Covers all servers. The most urgent comes first, because Windows cuts a tooltip short. */
export function getMenuBarStatus(state: AppState, t: TFunction, nowMs: number): MenuBarStatus {
  const summaries = selectServers(state)
    .map((server) => summarizeServer(state, server, t, nowMs))
    .sort(
      (first, second) =>
        ICONS_BY_URGENCY.indexOf(first.icon) - ICONS_BY_URGENCY.indexOf(second.icon),
    );
  const unlistedCount = summaries.length - MAX_LISTED_SERVER_COUNT;
  const lines = [
    joinLabels(APP_NAME, state.device.demoMode && t('common.demo.title')),
    summaries.length === 0 && t('desktop.tooltip.noServer'),
    ...summaries
      .slice(0, MAX_LISTED_SERVER_COUNT)
      .map(({ name, status }) => t('desktop.tooltip.server', { name, status })),
    unlistedCount > 0 && t('desktop.tooltip.moreServers', { count: unlistedCount }),
  ];
  return { icon: summaries[0]?.icon ?? 'idle', tooltip: lines.filter(Boolean).join('\n') };
}
