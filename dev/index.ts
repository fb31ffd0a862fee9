import { AppRoot } from '@/app/app-root';
import { createServices } from '@/services/create-services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';


import { createFakeCoolify } from './fake-coolify/fake-coolify';
import { createBrowserAdapters } from './stand-ins/browser-adapters';

const fakeCoolify = createFakeCoolify();
fakeCoolify.loadSampleData();
const adapters = createBrowserAdapters(fakeCoolify);
const services = createServices(adapters);

// For the browser's console and the browser tests.
Object.assign(globalThis, { pierlight: { fakeCoolify, adapters, services } });

registerRootComponent(() => createElement(AppRoot, { services }));
