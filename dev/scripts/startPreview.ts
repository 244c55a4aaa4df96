import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import connect from 'connect';
import {createConnectMiddleware, loadConfig} from 'metro';
import serveStatic from 'serve-static';
import {startLoopbackServer} from '../standInServer/loopbackServer';
import {createStandInHandler} from '../standInServer/standInHandler';
import {STAND_IN_PATH_PREFIX} from '../standInServer/standInUrl';

/** The bundle that dev/preview/public/index.html requests. */
const BUNDLE_PATH =
  '/dev/preview/index.bundle?platform=web&minify=false&dev=false';

const {values: options} = parseArgs({
  options: {
    port: {type: 'string', default: '8081'},
    'no-watch': {type: 'boolean', default: false},
  },
});

/** Set with `--no-watch`. Metro would serialize the unchanged bundle again for each page load. */
let finalBundle: Buffer | null = null;

const createPreviewHandler = async (): Promise<connect.Server> => {
  // Metro's default leaves one core idle, which halves the speed on two cores.
  const config = await loadConfig({maxWorkers: availableParallelism()});
  const metro = await createConnectMiddleware(
    // The page shows build errors, so Metro's terminal output is not needed.
    {...config, reporter: {update: () => {}}},
    {watch: !options['no-watch']},
  );
  const standIn = createStandInHandler();
  const sqliteDirectory = path.dirname(
    require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  );

  const handler = connect();
  handler.use((request, response, next) => {
    if (request.url === '/') {
      response.writeHead(302, {Location: '/preview'}).end();
    } else if (request.url === BUNDLE_PATH && finalBundle) {
      response
        .writeHead(200, {'Content-Type': 'text/javascript; charset=utf-8'})
        .end(finalBundle);
    } else if (request.url?.startsWith(STAND_IN_PATH_PREFIX)) {
      standIn.handleRequest(request, response);
    } else {
      next();
    }
  });
  handler.use('/preview/sqlite', serveStatic(sqliteDirectory));
  handler.use(
    '/preview',
    serveStatic(path.join(__dirname, '../preview/public'), {
      setHeaders: response => response.setHeader('Service-Worker-Allowed', '/'),
    }),
  );
  handler.use(metro.middleware);
  return handler;
};

const startPreview = async (): Promise<void> => {
  const {origin} = await startLoopbackServer(
    await createPreviewHandler(),
    Number(options.port),
  );
  console.log(
    `Building the preview at ${origin}/preview (the first build takes a minute or two)`,
  );
  const response = await fetch(origin + BUNDLE_PATH);
  if (!response.ok) {
    console.error((await response.json()).message);
  } else if (options['no-watch']) {
    finalBundle = Buffer.from(await response.arrayBuffer());
  }
  console.log(`Ready: ${origin}/preview`);
};

startPreview().catch(error => {
  console.error(`The preview did not start: ${error.message}`);
  process.exit(1);
});
