import { describe, expect, it, vi } from 'vitest';
import { createFakeDevice } from './createFakeDevice';

async function openNotes(device) {
  const database = await device.adapters.sqlite.openDatabase('notes.db');
  await database.execute('CREATE TABLE IF NOT EXISTS notes (text TEXT)');
  return database;
}

describe('createFakeDevice', () => {
  it('runs an interval at each due time', async () => {
    const device = createFakeDevice();
    const startTimeMs = device.clock.getTimeMs();
    const offsetsMs = [];
    device.adapters.clock.startInterval(
      () => offsetsMs.push(device.clock.getTimeMs() - startTimeMs),
      1000,
    );
    await device.clock.advance(2500);
    expect(offsetsMs).toEqual([1000, 2000]);
  });

  it('runs no interval of a killed app', async () => {
    const device = createFakeDevice();
    const callback = vi.fn();
    device.adapters.clock.startInterval(callback, 1000);
    device.killApp();
    await device.clock.advance(5000);
    expect(callback).not.toHaveBeenCalled();
  });

  it('drops the write at which the app is killed', async () => {
    const device = createFakeDevice();
    await device.adapters.storage.setItem('key', 'first');
    const removeInterceptor = device.disk.intercept(device.killApp);
    void device.adapters.storage.setItem('key', 'second');
    await device.clock.advance(0);
    removeInterceptor();
    expect(await device.relaunchApp().storage.getItem('key')).toBe('first');
  });

  it('rolls back an open transaction when the app is killed', async () => {
    const device = createFakeDevice();
    const database = await openNotes(device);
    await database.execute("INSERT INTO notes VALUES ('a'); BEGIN; INSERT INTO notes VALUES ('b')");
    device.relaunchApp();
    const reopened = await openNotes(device);
    expect(await reopened.query('SELECT text FROM notes', [])).toEqual([{ text: 'a' }]);
  });

  it('opens the database that another device exported', async () => {
    const device = createFakeDevice();
    await (await openNotes(device)).run('INSERT INTO notes VALUES (?)', ['a']);
    const copy = await openNotes(createFakeDevice({ storedData: device.disk.exportStoredData() }));
    expect(await copy.query('SELECT text FROM notes', [])).toEqual([{ text: 'a' }]);
  });
});
