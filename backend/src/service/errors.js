import { check } from "@fieldpace/rules/validation/check";

// `extra` joins the code and message in the answer's body.
export class ApiError extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.extra = extra;
  }

  // These two carry an error where its class cannot go: into the database, or to another process.
  toData() {
    const { status, code, message, extra } = this;
    return { status, code, message, extra };
  }

  static fromData({ status, code, message, extra }) {
    return new ApiError(status, code, message, extra);
  }
}

export function invalid(fields) {
  return new ApiError(400, "invalid", Object.values(fields)[0], { fields });
}

export function unauthenticated() {
  return new ApiError(401, "unauthenticated", "Sign in to continue");
}

export function forbidden(message = "You are not allowed to do that") {
  return new ApiError(403, "forbidden", message);
}

export function notFound(message = "Not found") {
  return new ApiError(404, "notFound", message);
}

export function tooLarge(message) {
  return new ApiError(413, "tooLarge", message);
}

export function parseInput(schema, input = {}) {
  const { value, fields } = check(schema, input);
  if (fields) throw invalid(fields);
  return value;
}
