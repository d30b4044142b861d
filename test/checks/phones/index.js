import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {checkAutolinking} from './autolinking';
import {checkBundle} from './bundle';
import {checkJniLayer} from './jniLayer';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'emberlark-'));
try {
  checkAutolinking('android');
  checkAutolinking('apple');
  checkJniLayer(outputDirectory);
  checkBundle('android', outputDirectory);
  checkBundle('ios', outputDirectory);
} finally {
  fs.rmSync(outputDirectory, {recursive: true});
}
