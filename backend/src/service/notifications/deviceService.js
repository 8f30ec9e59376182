import { deleteDevice } from "../../repository/notifications/deviceRepository.js";

export function addDevice({ push }, user, { pushToken, platform }) {
  return push.registerDevice(user.id, pushToken, platform);
}

export function removeDevice({ db }, user, pushToken) {
  return deleteDevice(db, user.id, pushToken);
}
