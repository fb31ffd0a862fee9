import type { TFunction } from 'i18next';

import { MAX_SUGGESTED_VOICE_APP_COUNT } from '@/constants/surfaces';
import type { Locale } from '@/types/locale';
import type { Resource } from '@/types/resource';
import type { ServerState } from '@/types/server-state';
import type { VoiceApp, VoiceReport, VoiceStatus } from '@/types/voice';
import { groupBy } from '@/utils/group-by';
import { joinLabels } from '@/utils/join-labels';

import { describeServer, getServerHeadline, joinSentences } from './surface-text';
import { getResourceKey } from '../resources/resource-key';
import { describeProblem } from '../text/problem-text';
import { describeLocation, getDisplayState, getDistinctName } from '../text/resource-text';
import { describeCounts } from '../text/server-summary';

interface NamedApp {
  id: string;
  title: string;
  resource: Resource;
  state: ServerState;
}

/** Apps of the same name are told apart by their location, and across servers by the server. */
function listNamedApps(servers: ServerState[], t: TFunction): NamedApp[] {
  const apps = servers.flatMap((state) =>
    state.resources
      .filter(({ kind }) => kind === 'application')
      .map((resource) => ({ resource, state })),
  );
  const resourcesByName = groupBy(
    apps.map(({ resource }) => resource),
    ({ name }) => name,
  );
  return apps.map(({ resource, state }) => {
    const namesakes = resourcesByName.get(resource.name) ?? [];
    const localNamesakes = namesakes.filter(({ serverId }) => serverId === resource.serverId);
    const name = getDistinctName(resource, localNamesakes);
    const title =
      namesakes.length > localNamesakes.length
        ? t('surfaces.voice.appOnServer', { name, server: state.server.name })
        : name;
    const id = getResourceKey({ serverId: resource.serverId, resourceUuid: resource.uuid });
    return { id, title, resource, state };
  });
}

/** The apps of all servers, favourites first. */
export function listVoiceApps(
  servers: ServerState[],
  favouriteKeys: ReadonlySet<string>,
  t: TFunction,
): VoiceApp[] {
  const apps = listNamedApps(servers, t);
  const favourites = apps.filter(({ id }) => favouriteKeys.has(id));
  const others = apps.filter(({ id }) => !favouriteKeys.has(id));
  return [...favourites, ...others].map(({ id, title, resource, state }, index) => ({
    id,
    serverId: resource.serverId,
    resourceUuid: resource.uuid,
    name: resource.name,
    title,
    subtitle: joinLabels(describeLocation(resource), describeServer(state, t)),
    isSuggested: index < MAX_SUGGESTED_VOICE_APP_COUNT,
  }));
}

function buildReport(state: ServerState, t: TFunction, ...sentences: string[]): VoiceReport {
  const { problem, monitor } = state;
  return {
    text: joinSentences(...sentences, problem && describeProblem(problem, t).title),
    fetchedAtMs: monitor.fetchedAt === null ? null : Date.parse(monitor.fetchedAt),
  };
}

/** The intent says the age first, so the headline need not depend on it. */
function buildServerReport(state: ServerState | null, t: TFunction): VoiceReport {
  if (!state) {
    const text = joinSentences(t('surfaces.noServer.headline'), t('surfaces.noServer.detail'));
    return { text, fetchedAtMs: null };
  }
  const hasData = state.monitor.fetchedAt !== null;
  const status = hasData
    ? getServerHeadline(state, state.problem === null, t)
    : t('surfaces.noData.headline');
  const summary = t('surfaces.voice.report', { subject: describeServer(state, t), status });
  const detail = hasData ? describeCounts(state.resources, t) : t('surfaces.noData.detail');
  return buildReport(state, t, summary, detail);
}

function buildAppReport({ title, resource, state }: NamedApp, t: TFunction): VoiceReport {
  const subject = joinLabels(state.isDemo && t('common.demo.title'), title);
  const status = t(`status.state.${getDisplayState(resource)}`);
  return buildReport(state, t, t('surfaces.voice.report', { subject, status }));
}

export function buildVoiceStatus(
  servers: ServerState[],
  activeServer: ServerState | null,
  { t, language }: Locale,
): VoiceStatus {
  const appReports = listNamedApps(servers, t).map((app) => [app.id, buildAppReport(app, t)]);
  return {
    language,
    ageTemplate: t('surfaces.voice.age'),
    activeServer: buildServerReport(activeServer, t),
    apps: Object.fromEntries(appReports),
  };
}
