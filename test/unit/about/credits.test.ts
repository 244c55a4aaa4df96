import fs from 'node:fs';
import path from 'node:path';
import {MIT_LICENSE_PACKAGES} from '../../../components/Screens/About/credits';

const readLicense = packageName =>
  JSON.parse(
    fs.readFileSync(
      path.join(
        __dirname,
        '../../../node_modules',
        packageName,
        'package.json',
      ),
      'utf8',
    ),
  ).license;

test('every package credited under the MIT License declares it', () => {
  expect(new Set(MIT_LICENSE_PACKAGES.map(readLicense))).toEqual(
    new Set(['MIT']),
  );
});
