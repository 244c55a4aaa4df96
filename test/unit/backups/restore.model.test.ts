import fc from 'fast-check';
import {createSnapshot} from '../../../lib/Services/Backups/createSnapshot';
import {
  previewRestore,
  restoreSnapshot,
} from '../../../lib/Services/Backups/restoreSnapshot';
import {
  ratePosts,
  setPostNote,
} from '../../../lib/Services/Organizing/postEdits';
import {addTagsToPosts} from '../../../lib/Services/Organizing/tags';
import {
  deletePosts,
  UNDO_DURATION_MS,
} from '../../../lib/Services/Posts/deletePosts';
import {getPosts} from '../../../lib/Services/Posts/readPosts';
import {savePost} from '../../../lib/Services/Posts/savePost';
import {
  addToNamedCollection,
  createSecondPhone,
  getPostEdits,
  listMediaFileNames,
  PHOTO_ID,
  TEXT_ID,
} from '../../support/backupFixtures';
import {createTestVault, listPostIds} from '../../support/testVault';
import {VaultModel} from './vaultModel';

const SEEDS = [1, 2, 3];
const STEP_COUNT = 70;

const DAY_MS = 24 * 60 * 60_000;

/** Each runs on one phone and on its model. `snapshots` is shared by the phones. */
const COMMANDS = {
  save: async ({vault, model}, {postId}) => {
    await savePost(vault, `https://x.com/i/status/${postId}`);
    model.savePost(postId, vault.clock.now());
  },
  rate: async ({vault, model}, {postId, rating}) => {
    await ratePosts(vault, [postId], rating);
    model.editPost(postId, {rating}, vault.clock.now());
  },
  writeNote: async ({vault, model}, {postId, name}) => {
    await setPostNote(vault, postId, name);
    model.editPost(postId, {note: name}, vault.clock.now());
  },
  addTag: async ({vault, model}, {postId, name}) => {
    await addTagsToPosts(vault, [postId], [name]);
    model.editPost(postId, {tags: [name]}, vault.clock.now());
  },
  addToCollection: async ({vault, model}, {postId, name}) => {
    await addToNamedCollection(vault, [postId], name);
    model.editPost(postId, {collections: [name]}, vault.clock.now());
  },
  delete: async ({vault, model}, {postId, shouldKeepMedia}) => {
    await deletePosts(vault, [postId], {shouldKeepMedia});
    model.deletePost(postId);
  },
  endUndoTime: async ({vault, model}) => {
    vault.clock.advanceBy(UNDO_DURATION_MS);
    model.purgePosts();
  },
  setWrongClock: async ({vault}, {clockErrorDays}) => {
    vault.clock.setDate(
      new Date(vault.clock.now() + clockErrorDays * DAY_MS).toISOString(),
    );
  },
  takeSnapshot: async ({vault, model, snapshots}) => {
    const {id} = await createSnapshot(vault);
    snapshots.push({id, content: model.createSnapshot(vault.clock.now())});
  },
  restore: async ({vault, model, snapshots}, {mode, snapshotIndex}) => {
    const {id, content} = snapshots[snapshotIndex % snapshots.length];
    const keptFileNames = listMediaFileNames(vault).filter(name =>
      model.hasPost(name.split('_')[0]),
    );
    const preview = await previewRestore(vault, id);

    const result = await restoreSnapshot(vault, id, mode);
    model[mode](content);

    expect(result).toMatchObject(preview[mode]);
    expect(listMediaFileNames(vault)).toEqual(
      expect.arrayContaining(keptFileNames),
    );
  },
};

const POST_COMMANDS = [
  'rate',
  'writeNote',
  'addTag',
  'addToCollection',
  'delete',
];

const stepArbitrary = fc.record({
  // Deletes and restores are listed twice, to make a restore during the undo time likely.
  command: fc.constantFrom(...Object.keys(COMMANDS), 'delete', 'restore'),
  phoneIndex: fc.nat(1),
  postId: fc.constantFrom('1', '2', '3', PHOTO_ID, TEXT_ID),
  rating: fc.nat(5),
  name: fc.constantFrom('a', 'b', 'c'),
  shouldKeepMedia: fc.boolean(),
  clockErrorDays: fc.constantFrom(-400, -1, 1, 400),
  elapsedMs: fc.constantFrom(0, 1000),
  mode: fc.constantFrom('merge', 'overwrite'),
  snapshotIndex: fc.nat(100),
});

/** A command whose post or snapshot does not exist yet creates it instead. */
const chooseCommand = ({model, snapshots}, {command, postId}) => {
  if (POST_COMMANDS.includes(command) && !model.hasPost(postId)) {
    return 'save';
  }
  return command === 'restore' && snapshots.length === 0
    ? 'takeSnapshot'
    : command;
};

const describePosts = async vault => {
  const posts = await getPosts(vault, (await listPostIds(vault)).sort());
  return Promise.all(
    posts.map(async ({id, savedAt, updatedAt}) => ({
      id,
      savedAt,
      updatedAt,
      ...(await getPostEdits(vault, id)),
    })),
  );
};

test.each(SEEDS)(
  'two phones agree with the reference model, seed %i',
  async seed => {
    const firstVault = await createTestVault();
    const snapshots = [];
    const phones = [firstVault, await createSecondPhone(firstVault)].map(
      vault => ({vault, model: new VaultModel(), snapshots}),
    );
    const steps = fc.sample(stepArbitrary, {
      seed,
      numRuns: STEP_COUNT,
      unbiased: true,
    });

    for (const [stepIndex, step] of steps.entries()) {
      const phone = phones[step.phoneIndex];
      const {vault, model} = phone;
      const command = chooseCommand(phone, step);
      vault.clock.setDate(
        new Date(vault.clock.now() + step.elapsedMs).toJSON(),
      );
      await COMMANDS[command](phone, step);
      await vault.waitUntilIdle();

      expect({stepIndex, command, posts: await describePosts(vault)}).toEqual({
        stepIndex,
        command,
        posts: model.describePosts(),
      });
    }
  },
);
