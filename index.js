// The phones' entry. Expo's modules need its runtime, and it registers the app as "main".
import {registerRootComponent} from 'expo';
import {App} from './src/App';

registerRootComponent(App);
