export interface CsvCellError {
  kind:
    | 'csvInvalidScore'
    | 'csvUnknownPlayer'
    | 'csvUnknownContract'
    | 'csvInvalidOudlers'
    | 'csvInvalidPoints';
  rowNumber: number;
  value: string;
}

export type CsvError =
  | CsvCellError
  | { kind: 'csvHeaderMissing' }
  | { kind: 'csvUnbalancedRow'; rowNumber: number; sum: number }
  | { kind: 'csvInconsistentRow' | 'csvUnbalancedQuote' | 'csvWrongTotal'; rowNumber: number }
  | { kind: 'invalidImportedName' | 'repeatedImportedName'; name: string }
  | { kind: 'tooManySeats' | 'tooManyRounds'; limit: number };
