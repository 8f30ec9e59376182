import { searchTerms } from "@fieldpace/rules/search";
import { listedProspectDto, listedSaleDto } from "../../dto/pipelineDto.js";
import { recordDto } from "../../dto/recordFields.js";
import { findStages } from "../../repository/organization/listRepository.js";
import { findSalesTotal, readSales } from "../../repository/pipeline/productionRepository.js";
import { findStageTotals, readProspects } from "../../repository/pipeline/prospectListRepository.js";
import { readStageChanges } from "../../repository/pipeline/stageChangeRepository.js";
import { presentPage } from "../records/pages.js";
import { idsActedFor, ownerIdsFor } from "../records/scope.js";

async function withOwnerIds(db, user, filter) {
  return { ...filter, ownerIds: await ownerIdsFor(db, user, filter) };
}

// Totals, here and for sales, cover the whole filter, so only the first page carries them.
export async function listProspects({ db, now }, user, query) {
  const { search, ...rest } = await withOwnerIds(db, user, query);
  const terms = search ? searchTerms(search, await findStages(db, user.orgId)) : null;
  const filter = { ...rest, terms, now: now() };

  const page = presentPage(await readProspects(db, filter), listedProspectDto);
  return filter.after ? page : { ...page, stages: await findStageTotals(db, filter) };
}

export async function listStageChanges({ db }, user, query) {
  const filter = await withOwnerIds(db, user, query);
  return presentPage(await readStageChanges(db, filter), (row) => recordDto("stageChanges", row));
}

export async function listSales({ db }, user, query) {
  const filter = await withOwnerIds(db, user, query);
  const page = presentPage(await readSales(db, filter, idsActedFor(user)), listedSaleDto);
  return filter.after ? page : { ...page, ...(await findSalesTotal(db, filter)) };
}
