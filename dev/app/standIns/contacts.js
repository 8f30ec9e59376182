// A browser has no address book, so its picker always chooses the same person.
export default {
  requestAccess: async () => true,
  pick: async () => ({
    name: "Odile Farrant",
    company: "Farrant Joinery",
    phone: "(303) 555-0188",
    email: "odile@farrant.example"
  })
};
