import path from 'node:path';
import {getUserMessage} from '../../lib/Helpers/userError';
import {parseLocalFiles} from './parseLocalFiles';

const filePaths = process.argv.slice(2);

if (filePaths.length === 0) {
  console.error('Usage: npm run -s inspect:import -- <file>...');
  process.exitCode = 1;
} else {
  // npm runs a script in the project root and passes the caller's directory in INIT_CWD.
  parseLocalFiles(
    filePaths.map(filePath =>
      path.resolve(process.env.INIT_CWD ?? '', filePath),
    ),
  ).then(
    ({posts, skippedCount}) => {
      const statusIds = posts.map(post => post.statusId);
      console.log(JSON.stringify({statusIds, skippedCount}, null, 2));
    },
    (error: Error) => {
      console.error(getUserMessage(error, error.stack ?? error.message));
      process.exitCode = 1;
    },
  );
}
