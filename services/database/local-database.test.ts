import { openSeededDatabase } from '@/test/local-data';
import { openTestConnection } from '@/test/sqlite-connection';

import { applyMigrations } from './migrations';
import type { SqliteConnection } from './sqlite-connection';

function readTitles(connection: SqliteConnection) {
  return connection.getAllAsync('SELECT title FROM decks', []);
}

describe('write', () => {
  it('rolls back and notifies nobody when the task fails', async () => {
    const database = await openSeededDatabase();
    const listener = jest.fn();
    database.subscribe(['decks'], listener);

    const write = database.write(async (connection, markChanged) => {
      await connection.runAsync('DELETE FROM decks', []);
      markChanged('decks');
      throw new Error('Disk full');
    });

    await expect(write).rejects.toThrow('Disk full');
    expect(await database.read(readTitles)).toEqual([{ title: 'Cell Biology' }]);
    expect(listener).not.toHaveBeenCalled();
  });

  it('finishes before a read that was requested meanwhile', async () => {
    const database = await openSeededDatabase();
    void database.write(async (connection) => {
      await connection.runAsync("UPDATE decks SET title = 'First'", []);
      await connection.runAsync("UPDATE decks SET title = 'Second'", []);
    });

    const titles = await database.read(readTitles);

    expect(titles).toEqual([{ title: 'Second' }]);
  });
});

describe('applyMigrations', () => {
  const createTable = "CREATE TABLE decks (title TEXT); INSERT INTO decks VALUES ('Latin')";
  const renameDeck = "UPDATE decks SET title = title || ' II'";

  it('applies only the migrations that are new', async () => {
    const connection = openTestConnection();
    await applyMigrations(connection, [createTable]);

    await applyMigrations(connection, [createTable, renameDeck]);

    expect(await readTitles(connection)).toEqual([{ title: 'Latin II' }]);
  });

  it('leaves no trace of a migration that fails', async () => {
    const connection = openTestConnection();

    const migration = applyMigrations(connection, [createTable, `${renameDeck}; DROP TABLE cards`]);

    await expect(migration).rejects.toMatchObject({ message: 'no such table: cards' });
    expect(await readTitles(connection)).toEqual([{ title: 'Latin' }]);
  });

  it('refuses a database of a newer app version', async () => {
    const connection = openTestConnection();
    await applyMigrations(connection, [createTable, renameDeck]);

    const migration = applyMigrations(connection, [createTable]);

    await expect(migration).rejects.toThrow('Schema version 2 is newer than supported 1');
  });
});
