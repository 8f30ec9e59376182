// A token names a phone, so it passes to whoever signed in there last.
export async function saveDevice(db, device) {
  await db("devices").insert(device).onConflict("pushToken").merge();
}

export async function deleteDevice(db, userId, pushToken) {
  await db("devices").where({ userId, pushToken }).delete();
}

export async function deleteDevicesOfUser(db, userId) {
  await db("devices").where({ userId }).delete();
}
