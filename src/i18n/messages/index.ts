import { mapValues } from 'es-toolkit/object';

import { common } from './common';
import { errors } from './errors';
import { failure } from './failure';
import { home } from './home';
import { players } from './players';
import { roundEntry } from './round-entry';
import { scoreboard } from './scoreboard';
import { seating } from './seating';
import { tarot } from './tarot';

const MESSAGE_GROUPS = {
  common,
  errors,
  failure,
  home,
  players,
  roundEntry,
  scoreboard,
  seating,
  tarot,
};

type MessageGroups = typeof MESSAGE_GROUPS;

export type Messages = { [Group in keyof MessageGroups]: MessageGroups[Group]['en'] };

export function getMessages(language: 'en' | 'fr'): Messages {
  return mapValues(MESSAGE_GROUPS, (group) => group[language]) as Messages;
}
