import {fireEvent, screen} from '@testing-library/react-native';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';
import {findOrCreateCollection} from '../../lib/Database/collections';
import {pressControl} from './support/pressControl';
import {renderApp} from './support/renderApp';
import {renderPost} from './support/renderPost';

const {textOnly} = SAMPLE_POSTS;

const createCollections = vault =>
  vault.database.runTransaction(async transaction => {
    for (let index = 1; index <= 2000; index++) {
      await findOrCreateCollection(transaction, `Trip ${index}`);
    }
  });

describe('with 2,000 collections', () => {
  test('the Collections sheet mounts the first 20', async () => {
    await renderPost(textOnly, {prepareVault: createCollections});

    await pressControl('Collection');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(20);
  });

  test("the import's chooser mounts the first 20", async () => {
    await renderApp({prepareVault: createCollections});
    await pressControl('Import many posts');
    await pressControl('Text', 'radio');
    fireEvent.changeText(
      screen.getByLabelText('Text with post links'),
      textOnly.url,
    );
    await pressControl('Continue');

    await pressControl(/^Collection/);

    expect(
      await screen.findAllByText(/^(No collection|Trip \d+)$/),
    ).toHaveLength(20);
  });
});
