import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

// The emulator names the function to run over IPC, then sends the request over HTTP. On a reused
// connection a busy process can read the request first, and would run the previous function.
subscribe('http.server.request.start', (message) => {
  (message as { response: ServerResponse }).response.shouldKeepAlive = false;
});
