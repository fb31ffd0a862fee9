import '@/desktop/renderer/covered-screens.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app/app-root';
import { createServices } from '@/services/create-services';

import { createFakeCoolify } from './fake-coolify/fake-coolify';
import { NotificationBanner } from './notification-banner';
import { runScenario } from './scenarios/run-scenario';
import { createBrowserAdapters } from './stand-ins/browser-adapters';

const scenarioName = new URLSearchParams(location.search).get('scenario');
// A scenario starts from nothing, and leaves the servers saved in `localStorage` alone.
sessionStorage.clear();
const storage = scenarioName === null ? localStorage : sessionStorage;

const fakeCoolify = createFakeCoolify();
const adapters = createBrowserAdapters(fakeCoolify, storage);
const services = createServices(adapters);

function renderApp(): void {
  // For the browser's console and the browser tests.
  Object.assign(globalThis, { pierlight: { fakeCoolify, adapters, services } });
  const banner = createElement(NotificationBanner, { scheduler: adapters.notifications });
  registerRootComponent(() => createElement(AppRoot, { services }, banner));
}

if (scenarioName === null) {
  fakeCoolify.loadSampleData();
  renderApp();
} else {
  void runScenario(scenarioName, { fake: fakeCoolify, adapters, services }).then(renderApp);
}
