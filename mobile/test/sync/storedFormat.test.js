import { selectNotSaved } from "../../src/store/edits/queueSlice";
import { selectSessionStatus } from "../../src/store/session/sessionSlice";
import { openStore } from "../support/storePhone";
import { testDevice } from "../support/testDevice";
import format1 from "./format1.json";
import { titlesOn } from "./syncHelpers";

// The sample is what phones in use hold. When this fails, write a migration and leave the sample as it is.
describe("a phone that stored format 1", () => {
  let phone;

  beforeEach(async () => {
    const device = testDevice();
    for (const place of ["secrets", "keyValue"]) {
      for (const [key, value] of Object.entries(format1[place])) device[place].values.set(key, JSON.stringify(value));
    }
    device.network.setConnected(false);
    phone = await openStore(null, device);
  });

  test("is still signed in", () => {
    expect(phone.select(selectSessionStatus)).toBe("signedIn");
  });

  test("shows its cached and its queued tasks", () => {
    expect(titlesOn(phone)).toEqual(["Cached", "Queued"]);
  });

  test("still lists its refused edit", () => {
    expect(phone.select(selectNotSaved)).toMatchObject([{ label: "Refused" }]);
  });
});
