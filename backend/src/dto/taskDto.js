import { visibleTask } from "@fieldpace/rules/access";
import { recordDto } from "./recordFields.js";

export function taskDto(viewer, row) {
  return visibleTask(viewer, recordDto("tasks", row));
}
