import { registerApp } from './src/registerApp';
import { createReleaseDependencies } from './src/services/releaseDependencies';

registerApp(createReleaseDependencies());
