import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  title: 'Deine Deploys,\nauf einen Blick.',
  subtitle: 'Pierlight überwacht deinen Coolify-Server.',
  benefits: {
    alerts: {
      title: 'Wissen, wenn es schiefgeht',
      message: 'Fehlgeschlagene Deploys samt Ursache',
    },
    actions: { title: 'Direkt von hier beheben', message: 'Redeploy, Neustart oder Rollback' },
    privacy: { title: 'Nur du und dein Server', message: 'Kein Konto, kein Tracking' },
  },
  tryDemo: 'Demo ausprobieren',
};
