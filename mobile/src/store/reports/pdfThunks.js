import { oneOnOnePdf } from "../../services/pdf/oneOnOnePdf";
import { reportPdf } from "../../services/pdf/reportPdf";
import { selectOrganization, selectStagesById } from "../records/organizationSelectors";

// Each PDF is made from what its screen shows, so the two agree, and a saved copy can be shared offline.

export function shareReportPdf({ report, scope, fetchedAt }) {
  return (dispatch, getState, { device }) => {
    const organization = selectOrganization(getState());
    return device.documents.sharePdf(reportPdf({ report, scope, organization, fetchedAt }));
  };
}

export function shareOneOnOnePdf({ sheet, fetchedAt }) {
  return (dispatch, getState, { device }) => {
    const organization = selectOrganization(getState());
    const stagesById = selectStagesById(getState());
    return device.documents.sharePdf(oneOnOnePdf({ sheet, organization, stagesById, fetchedAt }));
  };
}
