import type { problems as english } from '../en/problems';

export const problems: typeof english = {
  tokenRejected: {
    title: 'Token abgelehnt',
    message:
      'Es ist falsch, abgelaufen oder widerrufen. Erstelle in Coolify ein neues Token und trage es für diesen Server ein.',
  },
  tokenExceedsRole: {
    title: 'Token übersteigt deine Rolle',
    message:
      'Es hat mehr Rechte als du in diesem Team. Erstelle ein Token mit Leserechten oder frage einen Team-Admin.',
  },
  tokenCannotRead: {
    title: 'Dieses Token darf nicht lesen',
    message: 'Erstelle eines mit read, read:sensitive und deploy.',
  },
  apiDisabled: {
    title: 'Die Coolify-API ist deaktiviert',
    message: 'Aktiviere in Coolify den API-Zugriff unter Settings › Advanced.',
  },
  ipNotAllowed: {
    title: 'Deine IP-Adresse ist nicht freigegeben',
    message:
      'Verbinde dich mit deinem VPN oder trage die Adresse in Coolify unter Settings › Advanced bei Allowed IPs ein.',
  },
  insecureUrl: {
    title: 'Sichere Verbindung erforderlich',
    message: 'Verwende eine Adresse, die mit https:// beginnt.',
  },
  tokenMissing: {
    title: 'Token auf diesem Gerät eingeben',
    message: 'Tokens werden nie synchronisiert, daher fragt jedes Gerät einmal danach.',
  },
  keychainUnavailable: {
    title: 'Sicherer Speicher nicht verfügbar',
    message: 'Entsperre das Gerät und versuche es erneut. Es ist nichts verloren gegangen.',
  },
  timeout: {
    title: 'Der Server antwortet nicht rechtzeitig',
    message: 'Prüfe, ob er läuft und dein VPN aktiv ist, und versuche es erneut.',
  },
  network: {
    title: 'Server nicht erreichbar',
    message: 'Prüfe Verbindung, VPN und Adresse und versuche es erneut.',
  },
  untrustedCertificate: {
    title: 'Zertifikat nicht vertrauenswürdig',
    message:
      'Erneuere das Zertifikat, falls es abgelaufen ist. Stammt es von deiner eigenen CA, installiere sie auf diesem Gerät und vertraue ihr.',
  },
  tooLarge: {
    title: 'Zu groß zum Laden',
    message: 'Die Antwort ist größer als {{limit}} MB. Öffne sie stattdessen in Coolify.',
  },
  redirect: {
    title: 'Diese Adresse leitet weiter',
    message:
      'Pierlight folgt keiner Weiterleitung. Gib die Adresse ein, bei der dein Browser landet.',
  },
  loginProxy: {
    title: 'Eine Anmeldeseite ist vorgeschaltet',
    message:
      'Ein Access-Proxy schützt diesen Server. Trage sein Service-Token beim Server unter „Zusätzliche Header“ ein.',
  },
  notCoolify: {
    title: 'Das ist kein Coolify',
    message:
      'Gib die Adresse deines Coolify-Dashboards ein, nicht die einer App, die darauf läuft.',
  },
  malformedResponse: {
    title: 'Die Antwort war unvollständig',
    message: 'Vielleicht ist die Verbindung abgerissen. Versuche es erneut.',
  },
  missingAbility: {
    title: 'Dem Token fehlt eine Berechtigung',
    message: 'Erstelle in Coolify ein Token, das auch {{ability}} hat.',
  },
  forbidden: {
    title: 'Mit diesem Token nicht erlaubt',
    message: 'Verwende ein Token mit Zugriff auf diese Ressource oder frage einen Team-Admin.',
  },
  notFound: {
    title: 'Nicht gefunden',
    message:
      'Es wurde vielleicht in Coolify gelöscht. Aktualisiere, um den jetzigen Stand zu sehen.',
  },
  unsupportedRoute: {
    title: 'Neuere Coolify-Version nötig',
    message: 'Aktualisiere Coolify oder erledige das im Dashboard.',
  },
  rateLimited: {
    title: 'Zu viele Anfragen',
    message: 'Coolify verlangt eine Pause. Versuche es in einer Minute erneut.',
  },
  queueFull: {
    title: 'Die Warteschlange ist voll',
    message: 'Warte, bis ein Deployment fertig ist, oder brich eines ab, und versuche es erneut.',
  },
  rejected: {
    title: 'Coolify hat die Anfrage abgelehnt',
    message: 'Aktualisiere, um den jetzigen Stand zu sehen, und versuche es erneut.',
  },
  serverFailure: {
    title: 'Der Server hat ein Problem',
    message:
      'Coolify startet vielleicht neu oder wird aktualisiert. Versuche es gleich noch einmal.',
  },
};
