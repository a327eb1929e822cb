import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { setDependencies, type AppDependencies } from './services/dependencies';
import { registerNotifications } from './services/notifications/registerNotifications';

export function registerApp(dependencies: AppDependencies): void {
  setDependencies(dependencies);
  registerNotifications();
  registerRootComponent(App);
}
