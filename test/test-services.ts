import type { TestDatabase } from './test-database';

export function createTestServices(database: TestDatabase) {
  return {
    appearance: { applyDarkMode: jest.fn(), getDynamicColor: jest.fn(() => null) },
    database: database.service,
  };
}
