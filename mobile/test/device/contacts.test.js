import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";
import contacts from "../../src/device/contacts";

jest.mock("expo-contacts/legacy", () => ({ presentContactPickerAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));

test("the picker needs the address book's permission on Android only", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await contacts.requestAccess()).toBe(Platform.OS === "ios");
});

test("a contact's primary number is preferred to its first", async () => {
  const phoneNumbers = [
    { number: "555-0100", isPrimary: 0 },
    { number: "555-0188", isPrimary: 1 }
  ];
  presentContactPickerAsync.mockResolvedValue({ name: "Odile Farrant", phoneNumbers });

  expect((await contacts.pick()).phone).toBe("555-0188");
});

test("the fields that the library leaves out are empty", async () => {
  presentContactPickerAsync.mockResolvedValue({ id: "7", company: "Quill Freight" });

  expect(await contacts.pick()).toEqual({ name: "", company: "Quill Freight", phone: "", email: "" });
});

test("closing the picker gives no contact", async () => {
  presentContactPickerAsync.mockResolvedValue(undefined);

  expect(await contacts.pick()).toBeNull();
});
