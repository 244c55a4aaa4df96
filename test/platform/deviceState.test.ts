import {createAppLifecycle} from '../../lib/Platform/appLifecycle';
import {createAndroidClipboard} from '../../lib/Platform/clipboard';
import {createNetworkMonitor} from '../../lib/Platform/networkMonitor';
import {createNotifications} from '../../lib/Platform/notifications';
import {createInstantClock, createStorage} from './fakes/device';

describe('the app lifecycle', () => {
  const recordChanges = (states: string[]) => {
    const addEventListener = jest.fn();
    const listener = jest.fn();
    createAppLifecycle({currentState: 'active', addEventListener}).subscribe(
      listener,
    );
    states.forEach(state => addEventListener.mock.calls[0][1](state));
    return listener.mock.calls.flat();
  };

  test('ignores the iOS paste prompt', () => {
    expect(recordChanges(['inactive', 'active'])).toEqual([]);
  });

  test('reports leaving and returning once each', () => {
    expect(
      recordChanges(['inactive', 'background', 'inactive', 'active']),
    ).toEqual([false, true]);
  });
});

describe('the Android clipboard', () => {
  const readText = (results: string[]) =>
    createAndroidClipboard(
      {getString: async () => results.shift()},
      createInstantClock(),
    ).readText();

  test('is empty for a clip that is not text', async () => {
    expect(await readText(['null'])).toBe('');
  });

  test('is read again when the window had no focus yet', async () => {
    expect(await readText(['', 'x.com/a/status/1'])).toBe('x.com/a/status/1');
  });
});

describe('the network monitor', () => {
  const createNetInfo = (state = {}) => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
    refresh: async () => ({isInternetReachable: false, ...state}),
  });

  test('turns off the reachability polling', () => {
    const netInfo = createNetInfo();

    createNetworkMonitor(netInfo);

    expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
      false,
    );
  });

  test.each([
    ['wifi', true, false, 'wifi'],
    ['ethernet', true, false, 'wifi'],
    ['cellular', true, true, 'cellular'],
    ['vpn', true, true, 'cellular'],
    ['vpn', true, false, 'wifi'],
    ['unknown', null, false, 'wifi'],
    ['none', false, false, 'none'],
  ])(
    'maps type=%s isConnected=%s isExpensive=%s to %s',
    async (type, isConnected, isConnectionExpensive, expectedType) => {
      const netInfo = createNetInfo({
        type,
        isConnected,
        details: {isConnectionExpensive},
      });

      expect(await createNetworkMonitor(netInfo).getNetworkType()).toBe(
        expectedType,
      );
    },
  );

  test('drops events that do not change the type', () => {
    const netInfo = createNetInfo();
    const listener = jest.fn();
    createNetworkMonitor(netInfo).subscribe(listener);
    const [emit] = netInfo.addEventListener.mock.calls[0];

    emit({type: 'wifi', isConnected: true});
    emit({type: 'wifi', isConnected: true});
    emit({type: 'none', isConnected: false});

    expect(listener.mock.calls).toEqual([['wifi'], ['none']]);
  });
});

describe('notifications', () => {
  const createAdapter = (status: string, notifee = {}) =>
    createNotifications({
      notifee: {onBackgroundEvent: jest.fn(), ...notifee},
      permissions: {
        checkNotifications: async () => ({status}),
        requestNotifications: async () => ({status}),
      },
      storage: createStorage(),
    });

  test.each([
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['granted', 'granted'],
  ])('map the status %s to %s', async (status, expectedPermission) => {
    expect(await createAdapter(status).getPermission()).toBe(
      expectedPermission,
    );
  });

  test('remember a refusal, which Android does not report', async () => {
    const notifications = createAdapter('denied');

    await notifications.requestPermission();

    expect(await notifications.getPermission()).toBe('denied');
  });

  test('are posted to the channel that was created', async () => {
    const notifee = {createChannel: jest.fn(), displayNotification: jest.fn()};

    await createAdapter('granted', notifee).showNotification('Title', 'Body');

    const [{android}] = notifee.displayNotification.mock.calls[0];
    expect(notifee.createChannel.mock.calls[0][0].id).toBe(android.channelId);
  });
});
