import { AppRoot } from '@/app/app-root';
import { createServices } from '@/services/create-services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createFakeCoolify } from './fake-coolify/fake-coolify';
import { NotificationBanner } from './notification-banner';
import { createBrowserAdapters } from './stand-ins/browser-adapters';

const fakeCoolify = createFakeCoolify();
fakeCoolify.loadSampleData();
const adapters = createBrowserAdapters(fakeCoolify);
const services = createServices(adapters);

// For the browser's console and the browser tests.
Object.assign(globalThis, { pierlight: { fakeCoolify, adapters, services } });

const banner = createElement(NotificationBanner, { scheduler: adapters.notifications });
registerRootComponent(() => createElement(AppRoot, { services }, banner));
