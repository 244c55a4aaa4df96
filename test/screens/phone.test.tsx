import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  within,
} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  ScrollView,
} from 'react-native';
import {Banner} from '../../components/Common/Banner';
import {Button} from '../../components/Common/Button';
import {Screen} from '../../components/Common/Screen';
import {useBackButton} from '../../components/Common/useBackButton';
import {acquireKeepAwake} from '../../lib/Stores/keepAwake';
import {createTestVault} from '../support/testVault';
import {pressControl} from './support/pressControl';
import {renderApp} from './support/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('with the keyboard open, a footer', () => {
  const renderWithKeyboard = async (width, height) => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({width, height, scale: 3, fontScale: 1});
    render(
      <Screen
        title="Import"
        footer={<Button label="Continue" onPress={() => {}} />}>
        {null}
      </Screen>,
    );
    await act(async () => {
      DeviceEventEmitter.emit('keyboardWillShow', {
        endCoordinates: {screenY: height - 200},
      });
    });
    return within(screen.UNSAFE_getByType(ScrollView));
  };

  test('stays below the body in portrait', async () => {
    const body = await renderWithKeyboard(390, 844);

    expect(screen.getByText('Continue')).toBeOnTheScreen();
    expect(body.queryByText('Continue')).toBeNull();
  });

  test('scrolls with the body in landscape', async () => {
    const body = await renderWithKeyboard(844, 390);

    expect(body.getByText('Continue')).toBeOnTheScreen();
  });
});

test('a new back button handler keeps the priority of its subscription', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const newHandler = jest.fn();
  const {rerender} = renderHook(handler => useBackButton(true, handler), {
    initialProps: jest.fn(),
  });

  rerender(newHandler);
  addListener.mock.calls[0][1]();

  expect(addListener).toHaveBeenCalledTimes(1);
  expect(newHandler).toHaveBeenCalledTimes(1);
});

test('an error banner is announced to screen readers', () => {
  render(<Banner tint="danger" title="Not exported" message="Try again." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Not exported. Try again.',
  );
});

test('the screen stays awake until the last holder releases it', async () => {
  const vault = await createTestVault();
  const releaseFirst = acquireKeepAwake(vault);
  const releaseSecond = acquireKeepAwake(vault);

  releaseFirst();
  expect(vault.screenLock.isKeptAwake).toBe(true);
  releaseSecond();
  expect(vault.screenLock.isKeptAwake).toBe(false);
});

describe('Back from Import with typed text', () => {
  const typeAndPressBack = async () => {
    await renderApp();
    await pressControl('Import many posts');
    await pressControl('Text', 'radio');
    fireEvent.changeText(
      screen.getByLabelText('Text with post links'),
      'x.com',
    );
    await pressControl('Back');
  };

  test('keeps the text on Stay', async () => {
    await typeAndPressBack();

    await pressControl('Stay');

    expect(screen.getByDisplayValue('x.com')).toBeOnTheScreen();
  });

  test('returns to the Vault on Leave', async () => {
    await typeAndPressBack();

    await pressControl('Leave');

    expect(await screen.findByText('No saved posts yet')).toBeOnTheScreen();
  });
});
