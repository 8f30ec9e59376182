import { winProductionId } from "@fieldpace/rules/pipeline/win";
import { findOutdatedOthersProduction } from "../../repository/pipeline/prospectRepository.js";
import { updateRows } from "../../repository/records/recordRepository.js";
import { TABLES } from "../../repository/records/tables.js";

// A phone holds only its user's sales. "hasOthersProduction" tells it that someone else has one for this prospect, so
// that it does not ask for the win again. It syncs, but it is nobody's edit: it is not logged and wins no conflict.
export async function refreshOthersProduction(write, prospectIds) {
  const ids = [...new Set(prospectIds)];
  if (ids.length === 0) return;

  const outdated = await findOutdatedOthersProduction(write.trx, ids, ids.map(winProductionId));
  const rows = outdated.map((prospect) => ({ ...prospect, seq: write.nextSeq() }));
  if (rows.length > 0) await updateRows(write.trx, TABLES.pipelineItems, ["hasOthersProduction", "seq"], rows);
}
