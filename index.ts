import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { defineBackgroundTask } from '@/adapters/background-scheduler';
import { createPhoneAdapters } from '@/adapters/phone-adapters';
import { AppRoot } from '@/app/app-root';
import { createServices } from '@/services/create-services';

const services = createServices(createPhoneAdapters());

defineBackgroundTask(services.background.runBackgroundRefresh);
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { services }));
