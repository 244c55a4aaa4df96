import {loadSettings, updateSettings} from '../../../lib/Services/settings';
import {createTestDependencies, createTestVault} from '../../support/testVault';

test('a changed setting survives a relaunch', async () => {
  const vault = await createTestVault();
  await updateSettings(vault, {paletteId: 'ember'});

  const relaunched = await vault.relaunch();

  expect(relaunched.settings.getState().paletteId).toBe('ember');
});

test('an invalid stored value takes its default and leaves the others', async () => {
  const dependencies = await createTestDependencies();
  await dependencies.settingsStorage.setItem(
    'settings',
    '{"paletteId": "neon", "wifiOnly": true}',
  );

  const settings = await loadSettings(dependencies);

  expect(settings.getState()).toMatchObject({
    paletteId: 'harbor',
    wifiOnly: true,
  });
});

test('a setting that cannot be stored is reverted', async () => {
  const vault = await createTestVault();
  vault.settingsStorage.setItem = () => Promise.reject(new Error('ENOSPC'));

  await expect(updateSettings(vault, {wifiOnly: true})).rejects.toThrow(
    "Couldn't save this setting",
  );

  expect(vault.settings.getState().wifiOnly).toBe(false);
});
