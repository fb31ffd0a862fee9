import { about } from './about';
import { actions } from './actions';
import { common } from './common';
import { desktop } from './desktop';
import { detail } from './detail';
import { editor } from './editor';
import { incidents } from './incidents';
import { links } from './links';
import { log } from './log';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { overview } from './overview';
import { problems } from './problems';
import { servers } from './servers';
import { settings } from './settings';
import { status } from './status';
import { surfaces } from './surfaces';
import { sync } from './sync';
import { time } from './time';

export const en = {
  about,
  actions,
  common,
  desktop,
  detail,
  editor,
  incidents,
  links,
  log,
  notifications,
  onboarding,
  overview,
  problems,
  servers,
  settings,
  status,
  surfaces,
  sync,
  time,
};
