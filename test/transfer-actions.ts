import { pickImportFileAtom } from '@/state/import-sources';

import { type AppSession, readAppState } from './app-session';
import { setPickedFile } from './test-services';

/** Decodes `content` as if the user had picked it in the file picker. */
export function pickFile({ store, services }: AppSession, content: string | Uint8Array) {
  setPickedFile(services, content);
  return store.set(pickImportFileAtom);
}

/** One array per stored game, sorted because the ids of copies are random. */
export function listTakerPoints(session: AppSession) {
  return readAppState(session)
    .games.map(({ rounds }) => rounds.map((round) => round.takerPoints))
    .sort();
}
