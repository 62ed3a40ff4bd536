import type { TFunction } from 'i18next';

import type { Messages } from './messages';

/** Any expected failure. Passing an error whose `kind` has no translation fails `tsc`. */
export interface DisplayableError {
  kind: keyof Messages['errors'];
}

/** The other fields of `error` are the message's interpolation values. */
export function getErrorMessage(t: TFunction, error: DisplayableError): string {
  return t(`errors.${error.kind}`, { replace: error });
}
