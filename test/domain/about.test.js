import fs from 'node:fs';
import path from 'node:path';
import {dependencies, version} from '../../package.json';
import {APP_VERSION} from '../../src/constants/appVersion';
import componentsByLicense from '../../src/resource/licenses.json';

test('Settings shows the version of package.json', () => {
  expect(APP_VERSION).toBe(version);
});

test('every dependency is listed under its license', () => {
  const unlistedNames = Object.keys(dependencies).filter(name => {
    const manifestPath = path.join(
      __dirname,
      '../../node_modules',
      name,
      'package.json',
    );
    const {license} = JSON.parse(fs.readFileSync(manifestPath, 'utf8'));
    return !license
      .split(' AND ')
      .every(licenseId => componentsByLicense[licenseId]?.includes(name));
  });
  expect(unlistedNames).toEqual([]);
});
