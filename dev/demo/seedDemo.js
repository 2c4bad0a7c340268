const { DELEGATE, SCHOOLS } = require("./demoData");
const { listDemoPasses, sendInvitation } = require("./simulator");

const INITIAL_PASS_TYPES = ["orange", "red", "indigo", "blue"];

async function seedSchool(demo, school) {
  const rows = await demo.queryDatabase("SELECT 1 FROM staff_members WHERE phone = $1", [
    school.administrator.phone,
  ]);
  if (rows.length === 0) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    await demo.runCreateSchool({ ...school, timezone: timeZone });
  }
  const administrator = await demo.getSession("administrator", school.administrator);
  await administrator.updateSchool(school.contact);

  const staffPhones = (await administrator.listStaffMembers()).map((member) => member.phone);
  if (!staffPhones.includes(school.gateStaff.phone)) {
    await administrator.addStaffMember({ ...school.gateStaff, role: "gate" });
  }

  const parentNames = (await administrator.listFamilies()).map(
    (family) => family.parentDisplayName,
  );
  for (const family of school.families) {
    if (!parentNames.includes(family.parent.name)) await administrator.addFamily(family);
  }
}

/** Creates whatever is missing of the demo schools and the demo delegate's first invitations. */
async function seedDemo(demo) {
  for (const school of SCHOOLS) await seedSchool(demo, school);

  const issuedTypes = (await listDemoPasses(demo)).map(({ pass }) => pass.type);
  for (const type of INITIAL_PASS_TYPES) {
    if (issuedTypes.includes(type)) continue;
    await sendInvitation(demo, { phone: DELEGATE.phone, type, sentVia: "sms" });
  }
}

module.exports = { seedDemo };
