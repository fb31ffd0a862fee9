import './configure-zod';
import './covered-screens.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceInfo } from '@/adapters/device-info';
import { createKeyValueStore } from '@/adapters/key-value-store';
import { AppRoot } from '@/app/app-root';
import { createServices } from '@/services/create-services';

import { DesktopBehaviour } from './desktop-behaviour';
import { overrideKeychainAdvice } from './keychain-advice';
import { watchMenuBar } from './menu-bar.service';
import { createShellAdapters } from './shell-adapters';
import { connectToShell } from './shell-connection';
import type { Bridge } from '../ipc/types';

/** Defined by the preload script. */
declare const pierlightBridge: Bridge;

void connectToShell(pierlightBridge).then((shell) => {
  const services = createServices({
    ...createShellAdapters(shell, window),
    keyValueStore: createKeyValueStore(),
    device: createDeviceInfo(),
  });
  overrideKeychainAdvice(services.locale.i18n);
  watchMenuBar(services, shell);

  registerRootComponent(() =>
    createElement(AppRoot, { services }, createElement(DesktopBehaviour, { shell })),
  );
});
