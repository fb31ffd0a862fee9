import { TEST_LOGIN } from '@/dev/test-login';

import {
  changeServer,
  confirmAction,
  dragIncidentCard,
  fillField,
  openTab,
  pressButton,
  pressText,
  scrollBy,
  type Step,
  waitForLog,
  waitForLogScroll,
} from './steps';

export interface Shot {
  name: string;
  scenario: string;
  steps: Step[];
}

const openIncidents = openTab('incidents.title');
const openSettings = openTab('settings.title');
const openSwitcher = pressButton('servers.switchLabel', { name: 'Production' });
const openEditor = [pressButton('servers.add'), pressButton('notifications.prompt.skip')];
const openSavedEditor = [openSwitcher, pressButton('servers.editLabel', { name: 'Production' })];
const testLogin = [
  ...openEditor,
  fillField('editor.name', 'Production'),
  fillField('editor.address', TEST_LOGIN.baseUrl),
  fillField('editor.token', TEST_LOGIN.token),
  pressButton('editor.test'),
];

const CONNECTION_RESULTS = [
  'read-only',
  'token-rejected',
  'token-cannot-read',
  'api-disabled',
  'ip-not-allowed',
  'login-proxy',
  'rate-limited',
  'redirect',
  'not-coolify',
  'unreachable',
  'untrusted-certificate',
];

/** These are captured as they open. */
const PLAIN_SCENARIOS = [
  ...[
    'busy',
    'quiet',
    'first-load',
    'no-apps',
    'many-incidents',
    'offline',
    'offline-without-snapshot',
  ],
  ...['token-rejected', 'token-needed', 'rate-limited', 'host-unreachable', 'polling-off', 'demo'],
  ...['storage-full', 'notification', 'unknown-server-link', 'startup-failure'],
  ...['app-running', 'app-deploying', 'app-failed', 'app-stopped', 'app-crashed', 'app-stalled'],
  ...[
    'app-never-deployed',
    'app-history-loading',
    'app-history-failed',
    'app-deleted',
    'service',
    'database',
  ],
  ...['log-queued', 'log-without-permission', 'log-loading', 'log-too-large', 'log-not-found'],
  ...['settings-permission-undetermined', 'settings-permission-denied', 'settings-synced'],
];

function createShot(name: string, scenario: string, ...steps: Step[]): Shot {
  return { name, scenario, steps };
}

export const SHOTS = [
  ...PLAIN_SCENARIOS.map((scenario) => createShot(scenario, scenario)),

  createShot('onboarding', 'unsaved'),
  createShot('onboarding-permission', 'unsaved', pressButton('servers.add')),
  createShot('editor-empty', 'unsaved', ...openEditor),
  createShot(
    'editor-errors',
    'unsaved',
    ...openEditor,
    fillField('editor.address', 'http://coolify.example.com'),
    pressButton('editor.save'),
  ),
  createShot('editor-token-help', 'unsaved', ...openEditor, pressButton('editor.help.title')),
  createShot(
    'editor-headers',
    'unsaved',
    ...openEditor,
    pressButton('editor.headers.title'),
    pressButton('editor.headers.addCloudflareAccess'),
  ),
  createShot('editor-connected', 'unsaved', ...testLogin),
  createShot('editor-testing', 'unsaved-no-response', ...testLogin),
  ...CONNECTION_RESULTS.map((result) =>
    createShot(`editor-${result}`, `unsaved-${result}`, ...testLogin),
  ),
  createShot('editor-discard', 'unsaved', ...testLogin, pressButton('common.back')),
  createShot('editor-token-needed', 'token-needed', pressButton('common.enterToken')),
  createShot('editor-delete', 'busy', ...openSavedEditor, pressButton('editor.delete.action')),

  createShot('switcher', 'several-servers', openSwitcher),
  createShot('search', 'busy', pressButton('common.search'), fillField('common.search', 'shop')),
  createShot(
    'search-no-match',
    'busy',
    pressButton('common.search'),
    fillField('common.search', 'ledger'),
  ),

  createShot('incidents-none', 'quiet', openIncidents),
  createShot('incidents-open', 'many-incidents', openIncidents),
  createShot(
    'incidents-earlier',
    'many-incidents',
    pressButton('incidents.dismiss'),
    openIncidents,
    scrollBy(2000),
  ),
  createShot('incidents-swipe', 'busy', openIncidents, dragIncidentCard),
  createShot('incidents-offline', 'offline', openIncidents),
  createShot('incidents-several-servers', 'several-servers', openIncidents),

  createShot('app-end', 'app-running', scrollBy(3000)),
  createShot('confirm-redeploy', 'app-failed', pressButton('actions.label.redeploy')),
  createShot('confirm-restart', 'app-on-coolify-4.1', pressButton('actions.label.restart')),
  createShot('confirm-stop', 'app-failed', pressButton('actions.label.stop')),
  createShot('confirm-start', 'app-stopped', pressButton('actions.label.start')),
  createShot('confirm-cancel', 'app-stalled', pressButton('actions.label.cancel')),
  createShot(
    'confirm-rollback',
    'app-failed',
    pressButton('actions.label.rollBack'),
    pressText('Upgrade payment client'),
  ),
  createShot('action-pending', 'app-running', pressButton('actions.label.stop'), confirmAction),
  createShot('rollback', 'app-failed', pressButton('actions.label.rollBack')),
  createShot('rollback-empty', 'app-first-deployment', pressButton('actions.label.rollBack')),
  createShot('rollback-unsupported', 'app-on-coolify-4.1', pressButton('actions.label.rollBack')),

  ...['log-failed', 'log-finished', 'log-without-cause'].map((scenario) =>
    createShot(scenario, scenario, waitForLogScroll),
  ),
  createShot('log-streaming', 'log-streaming', waitForLog),
  createShot('log-matches', 'log-failed', fillField('log.search.label', 'error')),
  createShot('log-no-match', 'log-failed', fillField('log.search.label', 'segfault')),
  createShot('log-options', 'log-finished', pressButton('log.menu.title')),
  createShot(
    'log-scrolled',
    'log-long',
    (page) => page.getByText('package-60000.tgz').waitFor(),
    scrollBy(-4000),
  ),
  createShot(
    'log-reconnecting',
    'log-streaming',
    waitForLog,
    changeServer(
      () => globalThis.pierlight.fakeCoolify.setFault(() => ({ type: 'networkError' })),
      'log.reconnecting',
    ),
  ),
  createShot('runtime-log', 'app-running', pressButton('detail.more.runtimeLog'), waitForLogScroll),
  createShot(
    'runtime-log-exited',
    'app-running',
    pressButton('detail.more.runtimeLog'),
    waitForLogScroll,
    changeServer(
      () => globalThis.pierlight.fakeCoolify.setStatus('docs', 'exited'),
      'log.notRunning.exitedTitle',
    ),
  ),

  createShot('settings-sync-unavailable', 'settings-permission-denied', scrollBy(2000)),
  createShot('server-list', 'several-servers', openSettings, pressButton('servers.title')),
  createShot('settings-sync-paused', 'settings-sync-paused', scrollBy(2000)),
  createShot('settings-language', 'settings-synced', pressButton('settings.language')),
  createShot('about', 'settings-synced', pressButton('about.title')),
  createShot(
    'licences',
    'settings-synced',
    pressButton('about.title'),
    pressButton('about.licences'),
  ),
  createShot('invalid-link', 'busy', (page) =>
    page.evaluate(() => (location.hash = 'pierlight://nowhere')),
  ),
];

/** These are also captured at 320 points, in landscape and at tablet width. */
export const MAIN_SHOT_NAMES = [
  'onboarding',
  'editor-read-only',
  'busy',
  'switcher',
  'incidents-open',
  'app-failed',
  'confirm-redeploy',
  'log-matches',
  'settings-permission-denied',
];
