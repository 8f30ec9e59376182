import { callServer } from "../server/serverThunks";

export function saveProfile(changes) {
  return callServer({ method: "patch", url: "/me", data: changes });
}

export function changePassword(passwords) {
  return callServer({ method: "post", url: "/me/password", data: passwords });
}
