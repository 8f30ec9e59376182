import { isDatabaseOutage } from "../config/database.js";
import { ApiError, invalid, tooLarge } from "../service/errors.js";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function sizeText(bytes) {
  return bytes < MEGABYTE ? `${Math.round(bytes / KILOBYTE)} kB` : `${Math.round(bytes / MEGABYTE)} MB`;
}

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === "entity.too.large") return tooLarge(`That is too large: the limit is ${sizeText(error.limit)}`);
  // The messages of Express and its body parser quote the request, so they are not passed on.
  if (error.type === "entity.parse.failed") return invalid({ body: "The body is not a valid JSON object" });
  if (error.status >= 400 && error.status < 500) {
    const part = error instanceof URIError ? "address" : "body";
    const message = `The request's ${part} could not be decoded`;
    return new ApiError(error.status, "unreadable", message, { fields: { [part]: message } });
  }
  if (isDatabaseOutage(error)) {
    return new ApiError(503, "unavailable", "The server can't reach its database. Try again shortly.", {
      retryAfter: 5
    });
  }
  return new ApiError(500, "serverError", "Something went wrong on the server");
}

export default function errorHandler({ logger }) {
  // eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
  return (error, req, res, next) => {
    const { status, code, message, extra } = asApiError(error);
    if (status >= 500) logger.error({ err: error, method: req.method, route: req.route?.path }, "Request failed");
    // Cutting the connection is the only way left to say that a streamed answer is incomplete.
    if (res.headersSent) return res.destroy();

    res.locals.errorCode = code;
    if (extra.retryAfter) res.set("Retry-After", String(extra.retryAfter));
    res
      .status(status)
      .type("json")
      .json({ code, message, ...extra });
  };
}
