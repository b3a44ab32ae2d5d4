import { range } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';

import { databaseFiles } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Like expo-sqlite's, it has one cursor, and its finalization repeats a failure. */
function createStatement(sql) {
  let boundParameters;
  const statement = {
    isFinalized: false,
    async executeForRawResultAsync(parameters) {
      if (statement.isFinalized) throw new Error('The statement is finalized');
      if (sql === 'invalid') throw new Error('Execution failed');
      boundParameters = parameters;
      return { getAllAsync: async () => [boundParameters] };
    },
    async finalizeAsync() {
      statement.isFinalized = true;
      if (sql === 'invalid') throw new Error('Finalization failed');
    },
  };
  return statement;
}

async function openConnection() {
  const statements = [];
  openDatabaseAsync.mockResolvedValue({
    async prepareAsync(sql) {
      statements.push(createStatement(sql));
      return statements.at(-1);
    },
    closeAsync: jest.fn(),
  });
  const countOpenStatements = () => statements.filter(({ isFinalized }) => !isFinalized).length;
  return { connection: await databaseFiles.open('test.db'), statements, countOpenStatements };
}

test('repeated SQL is prepared once', async () => {
  const { connection, statements } = await openConnection();

  await connection.runStatement('select ?', [1]);
  await connection.runStatement('select ?', [2]);

  expect(statements).toHaveLength(1);
});

test('concurrent runs of the same SQL return their own rows', async () => {
  const { connection } = await openConnection();
  await connection.runStatement('select ?', [0]);

  const results = await Promise.all(
    [1, 2].map((value) => connection.runStatement('select ?', [value])),
  );

  expect(results).toEqual([[[1]], [[2]]]);
});

test('a failed statement rejects with the execution error', async () => {
  const { connection } = await openConnection();

  await expect(connection.runStatement('invalid', [])).rejects.toThrow('Execution failed');
});

test('the number of open statements is bounded', async () => {
  const { connection, countOpenStatements } = await openConnection();

  for (const index of range(1_000)) await connection.runStatement(`select ${index}`, []);

  expect(countOpenStatements()).toBeLessThanOrEqual(200);
});

test('closing finalizes every statement', async () => {
  const { connection, countOpenStatements } = await openConnection();
  await Promise.all([1, 2].map((value) => connection.runStatement('select ?', [value])));

  await connection.close();

  expect(countOpenStatements()).toBe(0);
});
