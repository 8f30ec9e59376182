// Logs the route's pattern and never the address itself, which can hold a search for a client or an invite code.
export default function requestLog({ logger }) {
  return (req, res, next) => {
    const startedAt = performance.now();
    res.once("finish", () => {
      logger.info(
        {
          method: req.method,
          route: req.route?.path,
          status: res.statusCode,
          code: res.locals.errorCode,
          ms: Math.round(performance.now() - startedAt),
          userId: req.user?.id
        },
        "Request"
      );
    });
    next();
  };
}
