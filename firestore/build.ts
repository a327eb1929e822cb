import { writeFirestoreConfiguration } from './writeConfiguration';

writeFirestoreConfiguration();
