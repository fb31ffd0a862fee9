import type { TFunction } from 'i18next';

import type { AppLink } from '@/types/app-link';
import type { ServerState } from '@/types/server-state';
import type { StatusAppearance, WidgetEntry } from '@/types/widget-snapshot';
import { formatClockTime } from '@/utils/format-time';
import { joinLabels } from '@/utils/join-labels';

import { buildLink } from '../links';
import {
  DEPLOYMENT_APPEARANCES,
  describeServer,
  getFailedPreviewCount,
  getServerHeadline,
  joinSentences,
} from './surface-text';
import { buildWidgetDeploy, type EntryContext, OUTDATED_APPEARANCE } from './widget-deploy';
import { countByUrgency, getUrgencyGroup, GROUP_TONES, URGENCY_GROUPS } from '../resources/urgency';
import { describeCounts } from '../text/server-summary';

/** A server as the widget last saw it. `problemTitle` can stem from an earlier launch. */
export interface WidgetSource {
  state: ServerState;
  fetchedAt: string | null;
  problemTitle: string | null;
}

const EMPTY_APPEARANCE: StatusAppearance = { icon: 'empty', tone: 'neutral' };
const PROBLEM_APPEARANCE: StatusAppearance = { icon: 'warning', tone: 'warning' };

function addAccessibilityLabel(entry: Omit<WidgetEntry, 'accessibilityLabel'>): WidgetEntry {
  const { title, headline, detail, deploy, updated } = entry;
  const deployLabel = deploy && joinLabels(deploy.name, deploy.status, deploy.time);
  const accessibilityLabel = joinSentences(title, headline, detail, deployLabel, updated?.text);
  return { ...entry, accessibilityLabel };
}

/** The only entry while there is no server, or no data of the active one. */
export function buildEmptyEntry(source: WidgetSource | null, t: TFunction): WidgetEntry {
  const reason = source ? 'noData' : 'noServer';
  return addAccessibilityLabel({
    startsAtMs: 0,
    title: source ? describeServer(source.state, t) : t('surfaces.appName'),
    headline: t(`surfaces.${reason}.headline`),
    appearance: source?.problemTitle ? PROBLEM_APPEARANCE : EMPTY_APPEARANCE,
    detail: source?.problemTitle ?? t(`surfaces.${reason}.detail`),
    updated: null,
    badge: null,
    counts: [],
    deploy: null,
    url: buildLink({ screen: 'overview', serverId: source?.state.server.id }),
  });
}

/** Follows the order of `getHeadline`, so that the icon and the headline agree. */
function getSummary(
  { state, problemTitle }: WidgetSource,
  isCurrent: boolean,
): Pick<WidgetEntry, 'appearance' | 'badge'> {
  const { failing, deploying, quiet } = countByUrgency(state.resources);
  const { failed, in_progress: inProgress, finished } = DEPLOYMENT_APPEARANCES;
  if (failing > 0) return { appearance: failed, badge: String(failing) };
  if (problemTitle) return { appearance: PROBLEM_APPEARANCE, badge: null };
  if (!isCurrent) return { appearance: OUTDATED_APPEARANCE, badge: null };
  if (deploying > 0) return { appearance: inProgress, badge: String(deploying) };
  if (getFailedPreviewCount(state) > 0) return { appearance: failed, badge: null };
  return { appearance: quiet > 0 ? finished : EMPTY_APPEARANCE, badge: null };
}

/** The one failing resource, or else the log of the one running deploy, or else the Overview. */
function getMainLink({ server, resources }: ServerState): AppLink {
  const serverId = server.id;
  const failing = resources.filter((resource) => getUrgencyGroup(resource) === 'failing');
  const deploying = resources.filter(({ status }) => status === 'deploying');
  const [resource, ...others] = failing.length > 0 ? failing : deploying;
  if (!resource || others.length > 0) return { screen: 'overview', serverId };
  const reference = { serverId, resourceUuid: resource.uuid };
  return failing.length === 0 && resource.activeDeployment
    ? { screen: 'deploymentLog', ...reference, deploymentUuid: resource.activeDeployment.uuid }
    : { screen: 'resource', ...reference };
}

/** A no-break space keeps each number on the line of its word. */
function bindNumbers(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

function buildCounts({ resources }: ServerState, t: TFunction): WidgetEntry['counts'] {
  const counts = countByUrgency(resources);
  return URGENCY_GROUPS.map((group) => ({
    value: String(counts[group]),
    label: t(`status.group.${group}`),
    tone: counts[group] > 0 ? GROUP_TONES[group] : 'neutral',
  }));
}

export function buildStatusEntry(
  source: WidgetSource,
  fetchedAtMs: number,
  context: EntryContext,
): WidgetEntry {
  const { state, problemTitle } = source;
  const { startsAtMs, isCurrent, locale } = context;
  const { t } = locale;
  const time = formatClockTime(fetchedAtMs, startsAtMs, locale);
  const countsText = bindNumbers(describeCounts(state.resources, t)) || t('overview.empty.title');
  return addAccessibilityLabel({
    ...getSummary(source, isCurrent),
    startsAtMs,
    title: describeServer(state, t),
    headline: getServerHeadline(state, isCurrent, t),
    detail: problemTitle ?? countsText,
    updated: isCurrent
      ? { text: t('surfaces.widget.updated', { time }), tone: 'neutral' }
      : { text: t('surfaces.widget.outdated', { time }), tone: 'warning' },
    counts: problemTitle || state.resources.length === 0 ? [] : buildCounts(state, t),
    deploy: buildWidgetDeploy(state, context),
    url: buildLink(getMainLink(state)),
  });
}
