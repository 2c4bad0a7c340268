// Every name is fictional, and the numbers are in the range that North America reserves for fiction.

const DELEGATE = { name: "Rosa Alvarez", phone: "+14155550132" };

const TORRES_FAMILY = {
  parent: { name: "Elena Torres", phone: "+14155550121" },
  children: [{ firstName: "Mia", lastInitial: "T", classLabel: "Grade 1" }],
};

const OKAFOR_FAMILY = {
  parent: { name: "Daniel Okafor", phone: "+14155550122" },
  children: [
    { firstName: "Ada", lastInitial: "O", classLabel: "Grade 4" },
    { firstName: "Kofi", lastInitial: "O", classLabel: "Grade 2" },
    { firstName: "Zuri", lastInitial: "O", classLabel: "Kindergarten" },
  ],
};

const SHAH_FAMILY = {
  parent: { name: "Priya Shah", phone: "+14155550123" },
  children: [
    { firstName: "Arjun", lastInitial: "S", classLabel: "Grade 3" },
    { firstName: "Nila", lastInitial: "S", classLabel: "Grade 5" },
  ],
};

const MAPLE_GROVE_SCHOOL = {
  name: "Maple Grove Elementary",
  regularHours: "07:30-16:00",
  contact: { address: "120 Maple Grove Avenue, San Francisco, CA", phone: "+14155550100" },
  administrator: { name: "Grace Lin", phone: "+14155550101" },
  gateStaff: { name: "Sam Carter", phone: "+14155550102" },
  families: [TORRES_FAMILY, OKAFOR_FAMILY],
};

const RIVERSIDE_SCHOOL = {
  name: "Riverside Primary",
  regularHours: "07:30-16:00",
  contact: { address: "48 Riverside Drive, San Francisco, CA", phone: "+14155550110" },
  administrator: { name: "Omar Haddad", phone: "+14155550111" },
  gateStaff: { name: "Joy Mensah", phone: "+14155550112" },
  families: [SHAH_FAMILY],
};

const SCHOOLS = [MAPLE_GROVE_SCHOOL, RIVERSIDE_SCHOOL];

module.exports = {
  DELEGATE,
  MAPLE_GROVE_SCHOOL,
  OKAFOR_FAMILY,
  RIVERSIDE_SCHOOL,
  SCHOOLS,
  SHAH_FAMILY,
  TORRES_FAMILY,
};
