// Mounts the same App that the phones run.
import {AppRegistry} from 'react-native';
import {App} from '../src/App';
import {keepUpToDate} from './updates';

AppRegistry.registerComponent('main', () => App);
AppRegistry.runApplication('main', {rootTag: document.getElementById('root')});

keepUpToDate();
