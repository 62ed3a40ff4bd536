import { fireEvent, screen } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit/string';

import { advanceTime } from './render-app';
import { getControl } from './screen-queries';

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(getControl(role, name));
  await advanceTime(0);
}

/** A string `name` matches the whole label, or the whole of one text inside the button. */
export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Matches the label of an option, whatever its caption. */
function getOptionPattern(groupLabel: string, optionLabel: string | number) {
  return new RegExp(`^${escapeRegExp(`${groupLabel}, ${optionLabel}`)}(,|$)`);
}

export function selectOption(groupLabel: string, optionLabel: string | number) {
  return pressControl('radio', getOptionPattern(groupLabel, optionLabel));
}

export function changeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pickDate(label: string, timestamp: number) {
  fireEvent(screen.getByLabelText(label), 'change', timestamp);
}

export async function typeOnKeypad(value: number) {
  for (const digit of String(Math.floor(value))) {
    await pressButton(digit);
  }
  if (!Number.isInteger(value)) {
    await pressButton('Half point');
  }
}

/** In New game, seats existing profiles in the order of `playerNames`. */
export async function seatPlayers(playerNames: string[]) {
  for (const playerName of playerNames) {
    await pressButton(`Add ${playerName}`);
  }
}

export function pressPlayerHeader(playerName: string) {
  return pressButton(new RegExp(`^${playerName}, `));
}

interface RoundFields {
  taker?: string;
  contract?: string;
  partner?: string;
  oudlers?: number;
  points?: number;
}

/** From the scoreboard, fills Round entry without saving. Defaults to Camille's Garde won by 0. */
export async function fillRound({
  taker = 'Camille',
  contract = 'Garde',
  partner,
  oudlers = 2,
  points = 41,
}: RoundFields = {}) {
  await pressPlayerHeader(taker);
  await selectOption('Contract', contract);
  if (partner) {
    await selectOption('Partner', partner);
  }
  await selectOption('Attack’s oudlers', oudlers);
  await typeOnKeypad(points);
}

export async function recordRound(fields: RoundFields = {}) {
  await fillRound(fields);
  await pressButton('Save');
}

export async function recordPassedRound() {
  await pressButton('New round');
  await pressButton('All passed');
  await pressButton('Save');
}
