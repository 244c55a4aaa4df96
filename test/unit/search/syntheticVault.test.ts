import {seedSyntheticVault} from '../../../dev/syntheticVault/seedSyntheticVault';
import {createVaultWithPosts} from './searchScenario';

const seedAndReadPosts = async (seed: number) => {
  const vault = await createVaultWithPosts();
  await seedSyntheticVault(vault, {postCount: 20, seed});
  return vault.database.query('SELECT * FROM posts');
};

test('the same seed gives the same synthetic posts', async () => {
  expect(await seedAndReadPosts(1)).toEqual(await seedAndReadPosts(1));
});

test('another seed gives other synthetic posts', async () => {
  expect(await seedAndReadPosts(1)).not.toEqual(await seedAndReadPosts(2));
});
