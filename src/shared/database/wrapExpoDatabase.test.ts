import { openDatabaseAsync } from 'expo-sqlite';

import { wrapExpoDatabase } from './wrapExpoDatabase';

// Only the native module is replaced, so the library's own cursor handling runs.
const mockStatement = {
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  getColumnNamesAsync: jest.fn(),
  finalizeAsync: jest.fn(),
};
const mockDatabase = { initAsync: jest.fn(), prepareAsync: jest.fn(), execAsync: jest.fn() };
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    ensureDatabasePathExistsAsync: jest.fn(),
    NativeDatabase: jest.fn(() => mockDatabase),
    NativeStatement: jest.fn(() => mockStatement),
  }),
}));

async function openConnection() {
  return wrapExpoDatabase(await openDatabaseAsync(':memory:', { useNewConnection: true }));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockStatement.runAsync.mockResolvedValue({ firstRowValues: [] });
});

test('returns rows as arrays, which keeps columns with the same name apart', async () => {
  mockStatement.getColumnNamesAsync.mockResolvedValue(['id', 'id']);
  mockStatement.runAsync.mockResolvedValue({ firstRowValues: [1, 2] });
  mockStatement.getAllAsync.mockResolvedValue([[3, 4]]);
  const connection = await openConnection();

  expect(await connection.executeStatement('SELECT a.id, b.id FROM a, b', [])).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('binds parameters by position', async () => {
  const connection = await openConnection();

  await connection.executeStatement('INSERT INTO a VALUES (?, ?)', ['text', null]);

  expect(mockStatement.runAsync).toHaveBeenCalledWith(
    mockDatabase,
    { 0: 'text', 1: null },
    {},
    true,
  );
});

test('does not step a write again, which would repeat it', async () => {
  const connection = await openConnection();

  await connection.executeStatement('INSERT INTO a VALUES (1)', []);

  expect(mockStatement.getAllAsync).not.toHaveBeenCalled();
});

test('finalizes a statement that fails', async () => {
  mockStatement.runAsync.mockRejectedValue(new Error('database or disk is full'));
  const connection = await openConnection();

  await expect(connection.executeStatement('INSERT INTO a VALUES (1)', [])).rejects.toThrow(
    'disk is full',
  );

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
