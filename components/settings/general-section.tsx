import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/card';
import { DisclosureRow } from '@/components/ui/disclosure-row';
import { SectionLabel } from '@/components/ui/section-label';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useAppState } from '@/hooks/use-app-state';
import { useServers } from '@/hooks/use-servers';
import { useServices } from '@/hooks/use-services';

import { LanguageRow } from './language-row';

export function GeneralSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { adapters, preferences } = useServices();
  const serverCount = useServers().length;
  const launchAtLogin = useAppState((state) => state.preferences.launchAtLogin);
  const isDemo = useAppState(({ device }) => device.demoMode);

  return (
    <>
      <SectionLabel title={t('settings.general')} />
      <CardList>
        <DisclosureRow
          icon="globe-outline"
          title={t('servers.title')}
          value={String(serverCount)}
          onPress={() => navigation.navigate('ServerList')}
        />
        <LanguageRow />
        {adapters.loginItem && (
          <ToggleRow
            icon="power-outline"
            title={t('settings.launchAtLogin')}
            isOn={launchAtLogin}
            onChange={(isOn) => preferences.setPreference('launchAtLogin', isOn)}
          />
        )}
        <ToggleRow
          icon="flask-outline"
          title={t('settings.demoMode')}
          isOn={isDemo}
          onChange={preferences.setDemoMode}
        />
        <DisclosureRow
          icon="information-circle-outline"
          title={t('about.title')}
          value={adapters.device.appVersion}
          onPress={() => navigation.navigate('About')}
        />
      </CardList>
    </>
  );
}
