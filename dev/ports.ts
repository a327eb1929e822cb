import { emulators } from '../firebase.dev.json';

export const PROJECT_ID = 'demo-cortile';
export const HOST = '127.0.0.1';

const BASE_PORTS = {
  app: 7300,
  devServer: 7301,
  smtp: 7302,
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  firestoreWebsocket: emulators.firestore.websocketPort,
  functions: emulators.functions.port,
  hub: emulators.hub.port,
  logging: emulators.logging.port,
  eventarc: emulators.eventarc.port,
  tasks: emulators.tasks.port,
  inspector: 7311,
};

export type Ports = typeof BASE_PORTS;

export function getPorts(offset: number): Ports {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Ports;
}

export function getOrigin(port: number): string {
  return `http://${HOST}:${port}`;
}
