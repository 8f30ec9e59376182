import { shareAsync } from "expo-sharing";
import documents from "../../src/device/documents";

// The phone's cache folder: a Map from a path to its content, or to null for a folder.
const mockDisk = new Map();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({
  async printToFileAsync({ html }) {
    mockDisk.set("cache/Print/3f2a.pdf", html);
    return { uri: "cache/Print/3f2a.pdf" };
  }
}));
jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error("It already exists");
      mockDisk.set(this.uri, null);
    }
    write(content) {
      mockDisk.set(this.uri, content);
    }
    delete() {
      if (!this.exists) throw new Error("The path does not exist");
      for (const path of mockDisk.keys()) if (path.startsWith(this.uri)) mockDisk.delete(path);
    }
    async move(destination) {
      destination.create();
      destination.write(mockDisk.get(this.uri));
      this.delete();
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: "cache" } };
});

const REPORT = { html: "January", fileName: "Report.pdf" };

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  documents.clear();
  jest.useRealTimers();
});

test("a PDF reaches the share sheet under its own name and type", async () => {
  await documents.sharePdf(REPORT);

  expect(shareAsync).toHaveBeenLastCalledWith("cache/outbox/Report.pdf", {
    mimeType: "application/pdf",
    dialogTitle: "Report.pdf"
  });
});

test("sharing under the same name again replaces the file", async () => {
  await documents.sharePdf(REPORT);
  await documents.sharePdf({ ...REPORT, html: "January, later" });

  expect(mockDisk.get("cache/outbox/Report.pdf")).toBe("January, later");
});

test("a shared file outlasts its sheet long enough to be read, and is then deleted", async () => {
  const bytes = Buffer.from("Harbor Dental");
  await documents.shareFile({ bytes, fileName: "Prospects.csv", mimeType: "text/csv" });

  jest.advanceTimersByTime(60_000);
  expect(mockDisk.get("cache/outbox/Prospects.csv")).toBe(bytes);
  jest.advanceTimersByTime(60_000);
  expect(mockDisk.size).toBe(0);
});

test("a share that fails leaves nothing behind", async () => {
  shareAsync.mockRejectedValueOnce(new Error("No view controller"));
  await expect(documents.sharePdf(REPORT)).rejects.toThrow("No view controller");

  jest.runAllTimers();
  expect(mockDisk.size).toBe(0);
});
