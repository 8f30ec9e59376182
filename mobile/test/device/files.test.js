import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import files from "../../src/device/files";

const USERS_FILE = "content://drive/list.csv";
const BYTES = new ArrayBuffer(8);

// A Map from each file's URI to its bytes.
const mockDisk = new Map();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ arrayBuffer: async () => mockDisk.get(uri), delete: () => mockDisk.delete(uri) }))
}));

// iOS always copies the file into the app's temporary folder. Both systems copy it into the cache unless told not to.
async function pickUsersFile({ copyToCacheDirectory = true }) {
  if (Platform.OS === "ios") mockDisk.set("file:///tmp/Inbox/list.csv", BYTES);
  if (copyToCacheDirectory) mockDisk.set("file:///cache/DocumentPicker/3f2a.csv", BYTES);
  return { canceled: false, assets: [{ name: "list.csv", size: BYTES.byteLength, uri: [...mockDisk.keys()].pop() }] };
}

beforeEach(() => {
  mockDisk.clear();
  mockDisk.set(USERS_FILE, BYTES);
  getDocumentAsync.mockImplementation(pickUsersFile);
});

test("a picked file is handed over as its name and bytes", async () => {
  expect(await files.pick({ maxBytes: 8 })).toEqual({ name: "list.csv", bytes: BYTES });
});

test("a file that is too large is not read", async () => {
  expect(await files.pick({ maxBytes: 7 })).toEqual({ name: "list.csv", bytes: null });
});

test.each([8, 7])("with a limit of %i bytes, the user's file stays and no copy of it does", async (maxBytes) => {
  await files.pick({ maxBytes });

  expect([...mockDisk.keys()]).toEqual([USERS_FILE]);
});

test("closing the picker gives no file", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pick({ maxBytes: 8 })).toBeNull();
});
