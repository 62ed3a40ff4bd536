import { mapValues } from 'es-toolkit/object';

import { common } from './common';
import { errors } from './errors';
import { failure } from './failure';
import { home } from './home';
import { players } from './players';
import { premium } from './premium';
import { reference } from './reference';
import { roundEntry } from './round-entry';
import { rules } from './rules';
import { scoreboard } from './scoreboard';
import { seating } from './seating';
import { settings } from './settings';
import { stats } from './stats';
import { summary } from './summary';
import { tarot } from './tarot';
import { transfer } from './transfer';

const MESSAGE_GROUPS = {
  common,
  errors,
  failure,
  home,
  players,
  premium,
  reference,
  roundEntry,
  rules,
  scoreboard,
  seating,
  settings,
  stats,
  summary,
  tarot,
  transfer,
};

type MessageGroups = typeof MESSAGE_GROUPS;

export type Messages = { [Group in keyof MessageGroups]: MessageGroups[Group]['en'] };

export function getMessages(language: 'en' | 'fr'): Messages {
  return mapValues(MESSAGE_GROUPS, (group) => group[language]) as Messages;
}
