// Mounts the same App that the phones run.
import {AppRegistry} from 'react-native';
import {App} from '../src/App';
import {keepUpToDate} from './updates';

AppRegistry.registerComponent('main', () => App);
AppRegistry.runApplication('main', {rootTag: document.getElementById('root')});

keepUpToDate();
// Unsent work exists only here, so ask the browser not to clear it when space runs short.
navigator.storage?.persist();
