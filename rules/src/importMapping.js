// A mapping gives, for each of these, the positions of the file's columns that hold it, the preferred one first.
export const IMPORT_FIELD_LABELS = {
  prospectName: "Name",
  firstName: "First name",
  middleName: "Middle name",
  lastName: "Last name",
  company: "Company",
  phone: "Phone",
  email: "Email",
  productType: "Product",
  expectedValue: "Expected value",
  currency: "Currency",
  stage: "Stage",
  status: "Won or lost",
  owner: "Owner",
  notes: "Notes"
};

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS);

// A prospect with no person is named after its company.
export function canNameProspects(mapping) {
  return ["prospectName", "firstName", "lastName", "company"].some((field) => mapping[field].length > 0);
}
