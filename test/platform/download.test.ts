import fs from 'node:fs';
import {waitUntil} from '../support/testVault';
import {createNativeFiles, writeFiles} from './fakes/nativeFiles';

const URL = 'https://video.twimg.com/a.mp4';

const startDownload = async (files = createNativeFiles()) => {
  const {jobs} = files.reactNativeFs;
  const jobIndex = jobs.length;
  const controller = new AbortController();
  const onProgress = jest.fn();
  const destinationPath = `${files.root}/a.part`;
  const result = files.fileSystem.download({
    url: URL,
    destinationPath,
    signal: controller.signal,
    onProgress,
  });
  await waitUntil(() => jobs[jobIndex]);
  const job = jobs[jobIndex];
  return {...files, controller, destinationPath, job, onProgress, result};
};

const completeJob = (job, text: string) => {
  fs.writeFileSync(job.toFile, text);
  job.finish(200);
};

test('a completed download is at its destination', async () => {
  const {job, result, destinationPath} = await startDownload();

  completeJob(job, 'video');
  await result;

  expect(fs.readFileSync(destinationPath, 'utf8')).toBe('video');
});

test('a completed download replaces an earlier partial file on iOS', async () => {
  const {job, result, destinationPath} = await startDownload();
  fs.writeFileSync(destinationPath, 'vi');

  completeJob(job, 'video');
  await result;

  expect(fs.readFileSync(destinationPath, 'utf8')).toBe('video');
});

test.each(['Content-Type', 'content-type'])(
  'the response has the type from the header %s',
  async headerName => {
    const {job, result} = await startDownload();

    job.begin({contentLength: 5, headers: {[headerName]: 'video/mp4'}});
    completeJob(job, 'video');

    expect(await result).toEqual({
      statusCode: 200,
      contentType: 'video/mp4',
      contentLength: 5,
    });
  },
);

test('progress has no total without a Content-Length', async () => {
  const {job, onProgress} = await startDownload();

  job.begin({contentLength: -1, headers: {}});
  job.progress({contentLength: -1, bytesWritten: 3});

  expect(onProgress.mock.calls).toEqual([
    [0, null],
    [3, null],
  ]);
});

test('an error status resolves, although Android reports no headers for it', async () => {
  const {job, result} = await startDownload();

  job.finish(404);

  expect(await result).toEqual({
    statusCode: 404,
    contentType: null,
    contentLength: null,
  });
});

test('a download that iOS failed to write rejects', async () => {
  const {job, result} = await startDownload();

  job.finish(200);

  await expect(result).rejects.toThrow('ENOENT');
});

test('an interruption that iOS reports as resumable rejects', async () => {
  const {job, result} = await startDownload();

  job.resumable();

  await expect(result).rejects.toThrow('Download interrupted');
});

test('a transport error rejects and leaves no partial file', async () => {
  const {job, result} = await startDownload();
  fs.writeFileSync(job.toFile, 'vi');

  job.reject(new Error('Connection reset'));

  await expect(result).rejects.toThrow('Connection reset');
  expect(fs.existsSync(job.toFile)).toBe(false);
});

test('an abort stops the job and rejects without waiting for it', async () => {
  const {controller, reactNativeFs, result} = await startDownload();

  controller.abort();

  await expect(result).rejects.toThrow('Download aborted');
  expect(reactNativeFs.stopDownload).toHaveBeenCalledWith(1);
});

test('an aborted download reports no more progress', async () => {
  const {controller, job, onProgress, result} = await startDownload();
  controller.abort();
  await result.catch(() => {});

  job.progress({contentLength: 5, bytesWritten: 3});

  expect(onProgress).not.toHaveBeenCalled();
});

test('a signal that is already aborted starts no job', async () => {
  const {fileSystem, reactNativeFs, root} = createNativeFiles();

  const result = fileSystem.download({
    url: URL,
    destinationPath: `${root}/a.part`,
    signal: AbortSignal.abort(),
    onProgress: jest.fn(),
  });

  await expect(result).rejects.toThrow('Download aborted');
  expect(reactNativeFs.jobs).toEqual([]);
});

test('an aborted Android job that opens its file late does not corrupt the retry', async () => {
  const files = createNativeFiles({isIos: false});
  const aborted = await startDownload(files);
  aborted.controller.abort();
  await aborted.result.catch(() => {});
  const retry = await startDownload(files);
  fs.writeFileSync(retry.job.toFile, 'video');

  fs.writeFileSync(aborted.job.toFile, '');
  retry.job.finish(200);
  await retry.result;

  expect(fs.readFileSync(retry.destinationPath, 'utf8')).toBe('video');
});

test('the first download removes the partial files of a killed process', async () => {
  const files = createNativeFiles();
  writeFiles(files.root, {'data/no-backup/download-jobs/7.part': 'vi'});

  await startDownload(files);

  expect(fs.readdirSync(`${files.root}/data/no-backup/download-jobs`)).toEqual(
    [],
  );
});
