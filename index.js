// Provides `crypto.getRandomValues` for uuid, so it must be the first import.
import 'react-native-get-random-values';
import axios from 'axios';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createXPostSource} from './lib/Apis/xPostSource';
import {systemClock} from './lib/Helpers/systemClock';
import {createPlatformDependencies} from './lib/Platform/platformDependencies';

const dependencies = {
  ...createPlatformDependencies(systemClock),
  postSource: createXPostSource({http: axios.create(), clock: systemClock}),
};

const Root = () => <App dependencies={dependencies} />;

AppRegistry.registerComponent(appName, () => Root);
