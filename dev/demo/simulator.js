// Acts as the demo's parents and staff. It never signs in as a delegate, which would end the
// session on the phone.

const { DELEGATE, SCHOOLS } = require("./demoData");

const DEFAULT_CHILD_BY_PASS_TYPE = { blue: "Mia", red: "Nila", orange: "Arjun", indigo: "Ada" };
const FAMILIES = SCHOOLS.flatMap((school) =>
  school.families.map((family) => ({ ...family, school })),
);

const PASS_TYPES = Object.keys(DEFAULT_CHILD_BY_PASS_TYPE);
const CHILD_NAMES = FAMILIES.flatMap((family) => family.children.map((child) => child.firstName));

function findChild({ children }, firstName) {
  return children.find((child) => child.firstName === firstName);
}

/** Returns every pass with its signed-in `parent` and its demo `school`, newest change first. */
async function listDemoPasses(demo) {
  const entries = [];
  for (const family of FAMILIES) {
    const parent = await demo.getSession("parent", family.parent);
    const passes = await parent.listPasses();
    entries.push(...passes.map((pass) => ({ pass, parent, school: family.school })));
  }
  return entries.sort((a, b) => Date.parse(b.pass.updatedAt) - Date.parse(a.pass.updatedAt));
}

async function findActivePass(demo, { phone, type, child }) {
  const entry = (await listDemoPasses(demo))
    .filter(({ pass }) => pass.delegatePhone === phone && pass.state === "active")
    .find(({ pass }) => (!type || pass.type === type) && (!child || findChild(pass, child)));
  if (!entry) {
    const description = ["active", type, "pass", child && `for ${child}`].filter(Boolean).join(" ");
    throw new Error(`${phone} has no ${description}. Accept an invitation in the app first.`);
  }
  return entry;
}

/** Returns `{pass, invitation}`. An indigo pass lists `child` and all siblings. */
async function sendInvitation(demo, { phone, sentVia, type = "blue", child }) {
  const firstName = child ?? DEFAULT_CHILD_BY_PASS_TYPE[type];
  const demoFamily = FAMILIES.find((family) => findChild(family, firstName));
  const parent = await demo.getSession("parent", demoFamily.parent);
  const [family] = await parent.listFamilies();
  const children = type === "indigo" ? family.children : [findChild(family, firstName)];
  return parent.issuePass({
    type,
    childIds: children.map(({ id }) => id),
    delegatePhone: phone,
    delegateName: DELEGATE.name,
    sentVia,
  });
}

async function revokePass(demo, filter) {
  const { pass, parent } = await findActivePass(demo, filter);
  return parent.revokePass(pass.id);
}

/** Returns `{pass, pickup}`. */
async function recordPickup(demo, filter, identityCheck) {
  const { pass, school } = await findActivePass(demo, filter);
  const staff = await demo.getSession("staff", school.gateStaff);
  const pickup = await staff.recordPickup(await demo.buildQrPayload(pass.id), identityCheck);
  return { pass, pickup };
}

async function rotateSecret(demo, filter) {
  const { pass, school } = await findActivePass(demo, filter);
  const administrator = await demo.getSession("administrator", school.administrator);
  await administrator.rotateSecrets(pass.id);
  return pass;
}

module.exports = {
  CHILD_NAMES,
  PASS_TYPES,
  listDemoPasses,
  recordPickup,
  revokePass,
  rotateSecret,
  sendInvitation,
};
