import type {ServerResponse} from 'node:http';
import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {startLoopbackServer} from '../../../dev/standInServer/loopbackServer';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {savePost} from '../../../lib/Services/Posts/savePost';
import {ScriptedPostSource} from '../../support/scriptedPostSource';
import {
  createTestDependencies,
  launchTestVault,
  registerCleanup,
} from '../../support/testVault';

const VIDEO_HEADERS = {'Content-Type': 'video/mp4', 'Content-Length': 10};

export type Responder = (response: ServerResponse) => void;

export const sendVideo: Responder = response =>
  response.writeHead(200, VIDEO_HEADERS).end('0123456789');

export const sendHalfAndStall: Responder = response =>
  response.writeHead(200, VIDEO_HEADERS).write('01234');

export const sendHalfAndDisconnect: Responder = response =>
  response
    .writeHead(200, VIDEO_HEADERS)
    .write('01234', () => response.destroy());

export const sendStatus =
  (statusCode: number): Responder =>
  response =>
    response.writeHead(statusCode).end();

/** A vault whose media server answers with `responders` in order, and after them with a valid video. */
export const createDownloadScenario = async (responders: Responder[] = []) => {
  const requestedNames: string[] = [];
  const server = await startLoopbackServer((request, response) => {
    requestedNames.push(request.url.split('/').at(-1));
    (responders.shift() ?? sendVideo)(response);
  });
  registerCleanup(server.close);
  const postSource = new ScriptedPostSource();
  const vault = await launchTestVault({
    ...(await createTestDependencies({serverOrigin: server.origin})),
    postSource,
  });

  /** Saves a post with one video for each of `names`. */
  const saveVideoPost = (postId: string, names: string[], mediaFields = {}) => {
    const media = names.map(name => ({
      ...SAMPLE_POSTS.valleyVideo.media[0],
      key: name,
      remoteUrl: `https://example.test/${name}`,
      thumbnailUrl: null,
      ...mediaFields,
    }));
    postSource.nextResults.push({
      outcome: 'post',
      post: {...SAMPLE_POSTS.valleyVideo.post, id: postId, avatarUrl: null},
      media,
    });
    return savePost(vault, `https://x.com/demo/status/${postId}`);
  };

  const getState = async (postId: string) =>
    (await getPost(vault, postId)).state;

  return {vault, requestedNames, saveVideoPost, getState};
};
