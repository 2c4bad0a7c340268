const { DELEGATE, MAPLE_GROVE_SCHOOL, TORRES_FAMILY } = require("../demo/demoData");
const { connectBackend } = require("./connectBackend");

/**
 * Returns the client of the backend that `startTestBackend` started, with factories for test data.
 * Tests share that backend, and are isolated by creating their own schools and phone numbers.
 */
function connectTestBackend() {
  const backend = connectBackend(JSON.parse(process.env.HOMETIME_TEST_BACKEND));

  /** Returns a valid E.164 number that no other test uses. */
  async function allocatePhone() {
    const [{ nextval }] = await backend.queryDatabase("SELECT nextval('test_phone_suffix')");
    return `+1415555${nextval.padStart(4, "0")}`;
  }

  /**
   * Returns a School with its signed-in `administrator` and gate `staff`.
   * `settings` holds further fields of `PATCH /staff/school`, such as `schoolDays`.
   */
  async function createSchool({
    name = MAPLE_GROVE_SCHOOL.name,
    timezone = "America/Los_Angeles",
    regularHours = MAPLE_GROVE_SCHOOL.regularHours,
    ...settings
  } = {}) {
    const account = { ...MAPLE_GROVE_SCHOOL.administrator, phone: await allocatePhone() };
    await backend.runCreateSchool({ name, timezone, regularHours, administrator: account });
    const administrator = await backend.signIn("administrator", account.phone);
    const school = await administrator.updateSchool({ ...MAPLE_GROVE_SCHOOL.contact, ...settings });

    const member = { ...MAPLE_GROVE_SCHOOL.gateStaff, phone: await allocatePhone(), role: "gate" };
    await administrator.addStaffMember(member);
    return { ...school, administrator, staff: await backend.signIn("staff", member.phone) };
  }

  /** Returns a family of `school` with its `children` and its signed-in `parent`. */
  async function createFamily(school, { parent, children } = TORRES_FAMILY) {
    const phone = await allocatePhone();
    const family = await school.administrator.addFamily({ parent: { ...parent, phone }, children });
    return { ...family, parent: await backend.signIn("parent", phone) };
  }

  /** Returns a signed-in delegate who has a selfie. */
  async function createDelegate() {
    const delegate = await backend.signIn("delegate", await allocatePhone());
    await delegate.uploadSelfie();
    return delegate;
  }

  /**
   * Returns `{pass, invitation}`. `fields` overrides the body of `POST /parent/passes`, whose
   * default is a blue pass for the first child. An indigo pass lists every child.
   */
  function createInvitation(family, delegatePhone, { type = "blue", ...fields } = {}) {
    const children = type === "indigo" ? family.children : family.children.slice(0, 1);
    return family.parent.issuePass({
      type,
      childIds: children.map((child) => child.id),
      delegatePhone,
      delegateName: DELEGATE.name,
      sentVia: "link",
      ...fields,
    });
  }

  /** Returns a Pass that `delegate` has accepted. */
  async function createPass(family, delegate, fields) {
    const { invitation } = await createInvitation(family, delegate.phone, fields);
    return delegate.acceptInvitation(invitation.token);
  }

  /** Backdates an invitation by 8 days, because the server binary runs on the real clock. */
  async function expireInvitation(token) {
    await backend.queryDatabase(
      "UPDATE invitations SET expires_at = expires_at - interval '8 days' WHERE token = $1",
      [token],
    );
  }

  return {
    ...backend,
    allocatePhone,
    createSchool,
    createFamily,
    createDelegate,
    createInvitation,
    createPass,
    expireInvitation,
  };
}

module.exports = { connectTestBackend };
