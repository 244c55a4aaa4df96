import {screen} from '@testing-library/react-native';
import {renderApp} from './support/renderApp';

test('the app starts on the Vault tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', {name: 'Vault'})).toBeSelected();
});
