import {createScriptDirectory} from '../../support/temporaryDirectories';
import {checkAutolinking} from './autolinking';
import {checkBundle} from './bundle';
import {checkJniLayer} from './jniLayer';

Object.assign(process.env, {EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'});

const outputDirectory = createScriptDirectory();

checkAutolinking('android');
checkAutolinking('apple');
checkJniLayer(outputDirectory);
checkBundle('android', outputDirectory);
checkBundle('ios', outputDirectory);
