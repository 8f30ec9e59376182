const UNREACHABLE_MESSAGE = "Can't reach the server. Check your connection and try again.";

// A refusal by our server or, with no response, a call that did not get through to it.
export default class ServerError extends Error {
  constructor(response) {
    super(response?.data?.message ?? UNREACHABLE_MESSAGE);
    this.status = response?.status;
    this.code = response?.data?.code;
    this.fields = response?.data?.fields;
    this.record = response?.data?.record;
    this.isUnreachable = !response || response.status >= 500;
  }
}
