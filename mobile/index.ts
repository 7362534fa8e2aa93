import { registerRootComponent } from 'expo';
import { App } from './app/App';
import './src/services/push/background-news';

registerRootComponent(App);
