import { pressButton } from './user-actions';

/** Opens the menu of the scoreboard or of a recorded round, and presses the item `title`. */
export async function pressMenuItem(title: string) {
  await pressButton('More actions');
  await pressButton(title);
}

export function openRound(roundNumber: number) {
  return pressButton(new RegExp(`^Round ${roundNumber}, `));
}

/** Starts and ends on the scoreboard. */
export async function deleteRecordedRound(roundNumber: number) {
  await openRound(roundNumber);
  await pressMenuItem('Delete this round');
  await pressButton('Delete');
}

/** Writes the changes staged in Manage players, and returns to the scoreboard. */
export async function confirmSeatChanges() {
  await pressButton('Apply');
  await pressButton('Confirm');
}
