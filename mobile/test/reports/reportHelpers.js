import { openApp } from "../support/phones";

export async function openReports(person) {
  const phone = await openApp(person);
  await phone.tap("Reports");
  await phone.see("Export PDF");
  return phone;
}

// Each table row of a document, as "Call | 4".
export function rowsOf(html) {
  const cellsOf = (row) => [...row.matchAll(/<t[dh] .*?>(.*?)<\/t[dh]>/gs)].map(([, text]) => text);
  return html.match(/<tr.*?<\/tr>/gs).map((row) => cellsOf(row).join(" | "));
}
