import { recordDto } from "./recordFields.js";

export function goalDto(row) {
  return { ...recordDto("goals", row), actual: row.actual };
}
