const list = (text) => text.trim().split(/,\s+/);

export const FIRST_NAMES = list(`
  Aaron, Adaeze, Alicia, Amir, Anita, Bernard, Bianca, Caleb, Camille, Carmen, Colin, Darnell, Deepa, Diane, Eduardo,
  Eleanor, Farah, Felix, Gloria, Gordon, Hana, Hector, Imani, Ingrid, Jamal, Janet, Joaquín, Judith, Kenji, Laila,
  Leon, Lucía, Malcolm, Mei, Miriam, Nadia, Neil, Olivia, Omar, Patrice, Rafael, Renée, Rohan, Ruth, Simone, Stefan,
  Tessa, Victor, Wendy, Yusuf`);

export const LAST_NAMES = list(`
  Abbott, Adeyemi, Alvarez, Banerjee, Barlow, Bergström, Brandt, Calloway, Castillo, Chaudhry, Delgado, Dombrowski,
  Eastman, Farrow, Fitzgerald, Gallo, Greer, Haddad, Holloway, Huang, Ibarra, Jansen, Kaplan, Kowalski, Lindqvist,
  Lombardi, Marsh, McAllister, Mensah, Muñoz, Nakamura, Novak, O'Brien, Osei, Park, Pruitt, Quinlan, Rahman, Rinaldi,
  Sandoval, Sato, Sheridan, Thibodeaux, Tran, Underhill, Vasquez, Whitaker, Winslow, Yoon, Zielinski`);

export const PLACES = list(`
  Alder Street, Bayview, Birchwood, Canal Road, Cedar Hill, Eastgate, Fairmont, Foxglove, Granite, Juniper, Lakeshore,
  Maple Court, Millbrook, Oakline, Old Town, Redfern, Ridgeway, Riverside, Summit, Westfield`);

export const TRADES = list(`
  Architects, Auto Body, Bakery, Brewing, Builders, Electric, Family Law, Freight, Landscaping, Optometry, Pharmacy,
  Physical Therapy, Plumbing, Printing, Realty, Roofing, Veterinary`);

// Typical first-year premium or fee, in dollars.
export const PRODUCTS = [
  { name: "Term life", min: 600, max: 2400 },
  { name: "Whole life", min: 2400, max: 9000 },
  { name: "Disability", min: 1200, max: 4200 },
  { name: "Long-term care", min: 2000, max: 5500 },
  { name: "Annuity", min: 3500, max: 12000 },
  { name: "IRA rollover", min: 1500, max: 7500 },
  { name: "Group benefits", min: 2500, max: 11000 }
];

export const PROSPECT_NOTES = [
  "Referred by a current client. Prefers calls after 4.",
  "Met at the retirement seminar. Plans to stop work in six years.",
  "New baby in the spring, and no cover outside work.",
  "Has an old 401(k) with a former employer.",
  "Wants to compare with a quote from the bank.",
  "Two partners, and no buy-sell agreement yet.",
  "Spouse makes the decisions: meet them together.",
  "Just bought a house. Asked about covering the mortgage."
];

export const CHORES = [
  { title: "Morning phone block", kind: "call", durationMin: 60 },
  { title: "Call the seminar list", kind: "call", durationMin: 45 },
  { title: "Call this month's birthdays", kind: "call" },
  {
    title: "Annual policy review",
    kind: "meeting",
    durationMin: 60,
    notes: "Check the beneficiaries and the address."
  },
  { title: "Coffee with a referral partner", kind: "meeting", durationMin: 45 },
  { title: "Deliver a policy", kind: "meeting", durationMin: 45, notes: "Ask for two introductions." },
  { title: "Chase underwriting", kind: "followUp", notes: "Still waiting for the doctor's statement." },
  { title: "Send thank-you notes", kind: "followUp" },
  { title: "Confirm next week's meetings", kind: "followUp", durationMin: 15 },
  { title: "Run illustrations", durationMin: 45 },
  { title: "Continuing education module", durationMin: 60 }
];

export const COMMITMENTS = [
  "Ask three clients for referrals",
  "Finish the dials before 11 each day",
  "Book two annual reviews",
  "Call every quiet prospect",
  "Practice the closing questions",
  "Send the open proposals",
  "Invite ten names to the seminar"
];
