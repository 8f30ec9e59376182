// A PushGateway that records and logs each send, then passes it on so that the inbox still fills.
export function createRecordingGateway(next, logger) {
  const sent = [];
  return {
    sent,
    registerDevice: next.registerDevice,
    async send(userId, title, body, details) {
      sent.push({ userId, title, body, ...details });
      logger.info({ userId, title, body }, "Push sent");
      await next.send(userId, title, body, details);
    }
  };
}
