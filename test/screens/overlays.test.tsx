import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {AppText} from '../../components/Common/AppText';
import {Button} from '../../components/Common/Button';
import {NameSheet} from '../../components/Modals/NameSheet';
import {OverlayHost} from '../../components/Modals/OverlayHost';
import {Sheet} from '../../components/Modals/Sheet';
import {UserError} from '../../lib/Helpers/userError';
import {showToast} from '../../lib/Stores/toastStore';
import {useAction} from '../../lib/Stores/useAction';
import {VaultContext} from '../../lib/Stores/vaultContext';

const logError = jest.fn();
const vault = {logError};

const Host = ({children}) => (
  <GestureHandlerRootView>
    <VaultContext value={vault}>
      <OverlayHost>{children}</OverlayHost>
    </VaultContext>
  </GestureHandlerRootView>
);

const renderInHost = element => render(element, {wrapper: Host});
const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));
const pressButton = name =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  logError.mockClear();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('a sheet', () => {
  test('hides the screen from assistive technology', () => {
    renderInHost(
      <>
        <AppText>Screen text</AppText>
        <Sheet isVisible title="Filter" />
      </>,
    );

    expect(screen.getByText('Filter')).toBeOnTheScreen();
    expect(screen.queryByText('Screen text')).toBeNull();
  });

  test('keeps its last content until the exit animation ends', () => {
    renderInHost(<Sheet isVisible title="Filter" />);

    screen.rerender(<Sheet isVisible={false} title="Other" />);

    expect(
      screen.getByText('Filter', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
    advanceTimers(200);
    expect(
      screen.queryByText('Filter', {includeHiddenElements: true}),
    ).toBeNull();
  });

  test("is the only one that Android's back button closes when it is topmost", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const closedTitles = [];
    renderInHost(
      ['Lower', 'Upper'].map(title => (
        <Sheet
          key={title}
          isVisible
          title={title}
          onClose={() => closedTitles.push(title)}
        />
      )),
    );

    const isHandled = addListener.mock.lastCall[1]();

    expect(isHandled).toBe(true);
    expect(closedTitles).toEqual(['Upper']);
  });
});

describe('NameSheet', () => {
  const renderNameSheet = (typedName, onSubmit = async () => {}) => {
    const onClose = jest.fn();
    renderInHost(
      <NameSheet
        isVisible
        title="New tag"
        label="Name"
        submitLabel="Create"
        characterLimit={30}
        onClose={onClose}
        onSubmit={onSubmit}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Name'), typedName);
    return onClose;
  };

  test('shows a refusal beside the field and keeps the text', async () => {
    const onClose = renderNameSheet('travel', () =>
      Promise.reject(new UserError('That name is taken.')),
    );

    await pressButton('Create');

    expect(screen.getByText('That name is taken.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('travel');
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes on a backdrop tap when nothing was typed', async () => {
    const onClose = renderNameSheet('');

    await pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('keeps typed text after a backdrop tap and Keep editing', async () => {
    const onClose = renderNameSheet('travel');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('travel');
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes after a backdrop tap and Discard', async () => {
    const onClose = renderNameSheet('travel');

    await pressButton('Close');
    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('a toast', () => {
  test('stays undoable for its own five seconds when another follows', async () => {
    const undoneIds = [];
    const showUndoToast = id =>
      act(() =>
        showToast({
          message: 'Post deleted',
          action: {label: 'Undo', onPress: () => undoneIds.push(id)},
        }),
      );
    renderInHost(null);
    showUndoToast('first');
    advanceTimers(3000);
    showUndoToast('second');
    expect(screen.getAllByRole('button', {name: 'Undo'})).toHaveLength(2);

    advanceTimers(2000);
    await pressButton('Undo');

    expect(undoneIds).toEqual(['second']);
  });

  test('without an action replaces an equal one', () => {
    renderInHost(null);

    act(() => showToast({message: 'Saved'}));
    act(() => showToast({message: 'Saved'}));

    expect(screen.getAllByText('Saved')).toHaveLength(1);
  });
});

describe('useAction', () => {
  const ActionButton = ({action}) => (
    <Button label="Run" onPress={useAction(action, "Couldn't run.").run} />
  );

  test('ignores a tap while the action is pending', async () => {
    const action = jest.fn(() => new Promise(() => {}));
    renderInHost(<ActionButton action={action} />);

    await pressButton('Run');
    await pressButton('Run');

    expect(action).toHaveBeenCalledTimes(1);
  });

  test('shows the fallback message for a technical error', async () => {
    renderInHost(
      <ActionButton action={() => Promise.reject(new Error('SQLITE_FULL'))} />,
    );

    await pressButton('Run');

    expect(screen.getByText("Couldn't run.")).toBeOnTheScreen();
  });

  test('logs a technical error', async () => {
    const error = new Error('SQLITE_FULL');
    renderInHost(<ActionButton action={() => Promise.reject(error)} />);

    await pressButton('Run');

    expect(logError.mock.calls).toEqual([[error]]);
  });
});
