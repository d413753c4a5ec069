import { openDatabase } from 'app/db/database';
import { migrateDatabase } from 'app/db/migrate';
import { findNight, saveNight } from 'app/db/nights';
import { nights } from 'app/db/schema';
import { saveSettings } from 'app/db/settings';
import { DEFAULT_SETTINGS } from 'app/domain/settings';
import { createNightFixture } from 'dev/seeds/nightFixture';
import { SqlJsStorage } from 'dev/testing/SqlJsStorage';

function createNight(overrides) {
  return createNightFixture({ goodNightAt: '2027-02-08T23:00', ...overrides });
}

test('a night reads back unchanged after the database is reopened', async () => {
  const storage = new SqlJsStorage();
  const night = createNight({ settings: { lat: 35, lon: 0, sleepTimerMinutes: 30 } });
  await saveNight(await openDatabase(storage), night);

  expect(await findNight(await openDatabase(storage), night.id)).toEqual(night);
});

test('a second open night is rejected', async () => {
  const database = await openDatabase(new SqlJsStorage());
  await saveNight(database, createNight({ state: 'sleeping' }));

  await expect(saveNight(database, createNight({ state: 'ringing' }))).rejects.toThrow(
    'Query failed',
  );
});

test('a write that throws is rolled back', async () => {
  const database = await openDatabase(new SqlJsStorage());
  const night = createNight();

  const write = database.runTransaction(['nights'], async (orm) => {
    await orm.insert(nights).values(night);
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Interrupted');
  expect(await findNight(database, night.id)).toBeNull();
});

test('a query error omits the parameter values', async () => {
  const storage = new SqlJsStorage();
  const database = await openDatabase(storage);
  storage.writeMode = 'failing';

  const error = await saveSettings(database, { ...DEFAULT_SETTINGS, lat: 35.6581 }).catch(
    (reason) => reason,
  );

  expect(error.message).not.toContain('35.6581');
});

describe('migrateDatabase', () => {
  const FIRST_SCRIPT = "CREATE TABLE notes (body); INSERT INTO notes VALUES ('kept');";

  async function openFirstVersion() {
    const connection = await new SqlJsStorage().openConnection();
    await migrateDatabase(connection, [FIRST_SCRIPT]);
    return connection;
  }

  test('applies only the scripts after user_version', async () => {
    const connection = await openFirstVersion();

    await migrateDatabase(connection, [FIRST_SCRIPT, 'ALTER TABLE notes ADD starred DEFAULT 0;']);

    expect(await connection.executeStatement('SELECT * FROM notes', [])).toEqual([['kept', 0]]);
  });

  test('keeps the data when a script fails', async () => {
    const connection = await openFirstVersion();

    const migration = migrateDatabase(connection, [
      FIRST_SCRIPT,
      'DELETE FROM notes; DROP TABLE missing;',
    ]);

    await expect(migration).rejects.toThrow('no such table');
    expect(await connection.executeStatement('SELECT * FROM notes', [])).toEqual([['kept']]);
  });

  test('rejects a database from a newer release', async () => {
    const connection = await openFirstVersion();

    await expect(migrateDatabase(connection, [])).rejects.toThrow('user_version 1 is newer');
  });
});
