import { HttpsError } from 'firebase-functions/v2/https';
import { listTriggers, observeEvents } from './triggers';

/** The Auth emulator's ID tokens are unsigned, so there is nothing to verify. */
function getCallerId(request) {
  const payload = request.get('Authorization')?.split('.')[1];
  return payload && JSON.parse(Buffer.from(payload, 'base64url').toString()).sub;
}

/**
 * Runs callables and triggers one at a time, because the emulator resolves contention between
 * transactions by timeouts of several seconds. The functions' own suite tests concurrency.
 */
export async function startFunctionsRuntime(db, functions) {
  const failures = [];
  let lastTask = Promise.resolve();
  let triggerPause = Promise.resolve();
  let isStopped = false;

  function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  }

  function callFunction(name, userId, data, rawRequest) {
    const auth = userId && { uid: userId };
    return enqueueTask(() => isStopped || functions[name].run({ auth, data, rawRequest }));
  }

  function deliverEvent(trigger, event) {
    triggerPause
      .then(() => enqueueTask(() => isStopped || trigger.run(event)))
      .catch((error) => failures.push(error));
  }

  const unsubscribers = await Promise.all(
    listTriggers(functions).map((trigger) =>
      observeEvents(db, trigger, (event) => deliverEvent(trigger, event)),
    ),
  );

  return {
    callFunction,
    /** Serves the callable protocol. */
    async handleRequest(request, response) {
      try {
        const { params, body } = request;
        const result = await callFunction(params.name, getCallerId(request), body.data, request);
        response.json({ result });
      } catch (error) {
        if (!(error instanceof HttpsError)) failures.push(error);
        response.status(error.httpErrorCode?.status ?? 500).json({ error });
      }
    },
    /** Runs `action` once the running functions have ended, and delays triggers until it settles. */
    pauseTriggers(action) {
      const result = lastTask.then(action);
      triggerPause = Promise.allSettled([result]);
      return result;
    },
    /** Waits for the running function, drops the queued ones, and resolves to the failures. */
    async stopRuntime() {
      isStopped = true;
      await lastTask;
      for (const unsubscribe of unsubscribers) unsubscribe();
      return failures;
    },
  };
}
