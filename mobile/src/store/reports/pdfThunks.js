import { oneOnOnePdf } from "../../services/pdf/oneOnOnePdf";
import { reportPdf } from "../../services/pdf/reportPdf";
import { selectOrganization, selectStagesById } from "../records/organizationSelectors";

// Each PDF is made from what its screen shows, so the two agree, and a saved copy can be shared offline.

function sharePdf(makePdf) {
  return async (dispatch, getState, { device }) => {
    try {
      await device.documents.sharePdf(makePdf(getState()));
    } catch (cause) {
      throw new Error("The file could not be shared. Check the phone's free space, then try again.", { cause });
    }
  };
}

export function shareReportPdf({ report, scope, fetchedAt }) {
  return sharePdf((state) => reportPdf({ report, scope, fetchedAt, organization: selectOrganization(state) }));
}

export function shareOneOnOnePdf({ sheet, fetchedAt }) {
  return sharePdf((state) =>
    oneOnOnePdf({ sheet, fetchedAt, organization: selectOrganization(state), stagesById: selectStagesById(state) })
  );
}
