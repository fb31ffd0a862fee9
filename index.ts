import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { defineBackgroundTask } from '@/adapters/background-scheduler';
import { createPhoneAdapters } from '@/adapters/phone-adapters';
import { defineAndroidWidgetTask } from '@/adapters/surfaces/android-widgets';
import { AppRoot } from '@/app/app-root';
import { createServices } from '@/services/create-services';

const services = createServices(createPhoneAdapters());

defineBackgroundTask(services.background.runBackgroundRefresh);
defineAndroidWidgetTask(() => services.initialize().then(services.widget.getSnapshot));
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { services }));
