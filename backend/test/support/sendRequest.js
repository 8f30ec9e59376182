import { once } from "node:events";
import { request } from "node:http";
import { buffer } from "node:stream/consumers";

// Uses node:http because the phone's tests import this too, and their fetch is React Native's.
// A Buffer is sent as it is, and any other body as JSON. A JSON answer is parsed, and any other is a Buffer.
export async function sendRequest(url, method, path, { body, headers, token } = {}) {
  const isBytes = Buffer.isBuffer(body);
  const payload = isBytes ? body : JSON.stringify(body);
  const outgoing = request(url + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(payload && {
        "Content-Type": isBytes ? "application/octet-stream" : "application/json",
        "Content-Length": Buffer.byteLength(payload)
      }),
      ...headers
    }
  });
  const [response] = await once(outgoing.end(payload), "response");

  const bytes = await buffer(response);
  const answer = { status: response.statusCode, headers: response.headers };
  if (bytes.length === 0) return answer;
  const isJson = response.headers["content-type"]?.startsWith("application/json");
  return { ...answer, body: isJson ? JSON.parse(bytes.toString()) : bytes };
}
