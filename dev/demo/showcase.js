import { addDays } from "@fieldpace/rules/days";

// The first agent always has these records, whatever the seed and the date, so that scenes can name them.
export function addShowcase({ timeline }, book) {
  const on = (dayOffset, hour) => book.momentOn(addDays(timeline.today, dayOffset), hour);

  function addProspect(daysAgo, details, moves = {}) {
    const prospect = book.addProspect(on(-daysAgo, 9), { company: "", email: "", notes: "", ...details });
    for (const [stage, movedDaysAgo] of Object.entries(moves)) {
      book.moveProspect(prospect, stage, on(-movedDaysAgo, 11));
    }
    return prospect;
  }

  const harbor = addProspect(
    19,
    {
      prospectName: "Harbor Dental",
      company: "Harbor Dental Group",
      phone: "(312) 555-0142",
      email: "office@harbordental.example",
      productType: "Group benefits",
      expectedValue: 2500_00,
      notes: "Nine staff. Dr. Ames wants cover in place before the spring."
    },
    { Contacted: 16, "Fact-find": 9, Proposal: 2 }
  );
  const penalto = addProspect(
    6,
    { prospectName: "Luis Peñalto", phone: "(773) 555-0117", productType: "Term life", expectedValue: 1800_00 },
    { Contacted: 3 }
  );
  const osei = addProspect(2, {
    prospectName: "Miriam Osei",
    company: "Juniper Bakery",
    phone: "(312) 555-0109",
    productType: "Disability",
    expectedValue: 2100_00
  });
  addProspect(1, {
    prospectName: "Nora Ellison",
    phone: "(847) 555-0163",
    productType: "IRA rollover",
    expectedValue: 5200_00
  });
  addProspect(
    30,
    { prospectName: "Walter Finch", phone: "(630) 555-0188", productType: "Annuity", expectedValue: 8400_00 },
    { Contacted: 21 }
  );
  const keller = addProspect(
    34,
    { prospectName: "June Keller", phone: "(708) 555-0125", productType: "Whole life", expectedValue: 4800_00 },
    { Contacted: 31, "Fact-find": 22, Proposal: 10, Won: 1 }
  );
  book.addWinSale(keller, on(-1, 11), keller.expectedValue);

  book.addTally("call", on(-16, 11), { pipelineItemId: harbor.id, outcome: "booked" });
  book.addTally("call", on(-5, 10), { pipelineItemId: penalto.id, outcome: "leftMessage" });
  book.addTally("call", on(-3, 11), { pipelineItemId: penalto.id, outcome: "spoke" });

  const thisMorning = on(0, 8.5);
  const tasks = [
    { title: "Send rollover forms", kind: "followUp", due: on(-1, 15), notes: "Needs both signatures on page 4." },
    { title: "Prepare annual review", due: thisMorning, done: thisMorning.at < timeline.now ? thisMorning : null },
    {
      title: "Walk through the group plan",
      kind: "meeting",
      due: on(0, 13),
      durationMin: 60,
      pipelineItemId: harbor.id
    },
    { title: "Call back about term quote", kind: "call", due: on(0, 14.5), pipelineItemId: penalto.id },
    { title: "Draft the seminar invitation", due: on(1, 10), createdBy: book.manager.id },
    { title: "Introduction call", kind: "call", due: on(1, 14), pipelineItemId: osei.id },
    { title: "Order new business cards" }
  ];
  for (const task of tasks) book.addTask({ ...task, created: on(-2, 12) });
}
