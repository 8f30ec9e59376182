import { PROSPECT_DEFAULTS } from "@fieldpace/rules/validation/pipeline";
import { findProspectsOf } from "../../repository/transfer/importRepository.js";
import { excerpt } from "./reading/cells.js";

// A field that the file lacks is not compared, so a prospect that has since gained a note or a stage still matches.
function importedFields(mapping) {
  const optionalFields = Object.keys(PROSPECT_DEFAULTS).filter((field) => mapping[field].length > 0);
  const hasStages = mapping.stage.length > 0 || mapping.status.length > 0;
  return ["ownerId", "prospectName", ...optionalFields, ...(hasStages ? ["stageId"] : [])];
}

// Case and spacing make no new prospect.
function keyOf(prospect, fields) {
  const values = fields.map((field) => prospect[field]);
  return values
    .join("\0")
    .normalize()
    .toLowerCase()
    .replace(/\s{2,}|[^\S ]/g, " ");
}

// A problem for each row that matches one of its owner's prospects, or an earlier row, in every imported field.
export async function findDuplicates(db, { prospects, mapping }) {
  const compared = importedFields(mapping);
  const ownerIds = [...new Set(prospects.map(({ fields }) => fields.ownerId))];
  const saved = await findProspectsOf(db, ownerIds, compared);
  const messageByKey = new Map(saved.map((prospect) => [keyOf(prospect, compared), "Already in the pipeline."]));

  const duplicates = [];
  for (const { row, fields } of prospects) {
    const key = keyOf(fields, compared);
    const message = messageByKey.get(key);
    if (message) duplicates.push({ row, kind: "duplicate", name: excerpt(fields.prospectName), message });
    else messageByKey.set(key, `Repeats row ${row}.`);
  }
  return duplicates;
}
