function listTriggers(functions, path) {
  return Object.values(functions).filter(({ __endpoint: { eventTrigger } }) => {
    const pattern = eventTrigger?.eventFilterPathPatterns.document;
    return pattern && new RegExp(`^${pattern.replace(/{\w+}/g, '[^/]+')}$`).test(path);
  });
}

/** Runs every trigger that matches a change. One of the snapshots `before` and `after` may be null. */
export async function deliverEvent(functions, before, after) {
  const { id, ref } = before ?? after;
  const missingSnapshot = { id, ref, data: () => undefined };
  for (const trigger of listTriggers(functions, ref.path)) {
    if (trigger.__endpoint.eventTrigger.eventType.endsWith('.written')) {
      const data = { before: before ?? missingSnapshot, after: after ?? missingSnapshot };
      await trigger.run({ data });
    } else if (!before) {
      await trigger.run({ data: after });
    }
  }
}
