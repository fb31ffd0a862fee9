import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { createPhoneAdapters } from '@/adapters/phone-adapters';
import { AppRoot } from '@/app/app-root';
import { createServices } from '@/services/create-services';

const services = createServices(createPhoneAdapters());

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { services }));
