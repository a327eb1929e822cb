import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { setDependencies, type AppDependencies } from './services/dependencies';

export function registerApp(dependencies: AppDependencies): void {
  setDependencies(dependencies);
  registerRootComponent(App);
}
