const { connectTestBackend } = require("../backend/connectTestBackend");
const { connectDemo } = require("./connectDemo");
const { DELEGATE, MAPLE_GROVE_SCHOOL, TORRES_FAMILY } = require("./demoData");
const { seedDemo } = require("./seedDemo");
const simulator = require("./simulator");

// The demo's phone numbers are fixed, so its tests stay in one file and run in sequence.
const backend = connectTestBackend();
const demo = connectDemo(backend, new Map());

beforeAll(() => seedDemo(demo));

describe("seedDemo", () => {
  test("sends the demo delegate one invitation of each type", async () => {
    const delegate = await backend.signIn("delegate", DELEGATE.phone);

    const { invitations } = await delegate.api.get("/invitations");

    const passTypes = invitations.map(({ pass }) => pass.type);
    expect(passTypes.sort()).toEqual(["blue", "indigo", "orange", "red"]);
  });

  test("creates nothing on a second run", async () => {
    const passCount = (await simulator.listDemoPasses(demo)).length;

    await seedDemo(demo);

    const administrator = await demo.getSession("administrator", MAPLE_GROVE_SCHOOL.administrator);
    expect(await administrator.listFamilies()).toHaveLength(MAPLE_GROVE_SCHOOL.families.length);
    expect(await simulator.listDemoPasses(demo)).toHaveLength(passCount);
  });
});

describe("getSession", () => {
  test("reuses a cached token", async () => {
    const firstSession = await demo.getSession("parent", TORRES_FAMILY.parent);
    const secondSession = await demo.getSession("parent", TORRES_FAMILY.parent);

    expect(secondSession.token).toBe(firstSession.token);
  });

  test("signs in again when another sign-in has ended the cached session", async () => {
    await backend.signIn("parent", TORRES_FAMILY.parent.phone);

    const parent = await demo.getSession("parent", TORRES_FAMILY.parent);

    expect(await parent.listFamilies()).toHaveLength(1);
  });
});

describe("simulator", () => {
  let delegate;
  let phone;

  beforeEach(async () => {
    delegate = await backend.createDelegate();
    phone = delegate.phone;
  });

  async function acceptPass(options) {
    const { invitation } = await simulator.sendInvitation(demo, {
      phone,
      sentVia: "link",
      ...options,
    });
    return delegate.acceptInvitation(invitation.token);
  }

  test("issues an indigo pass for a child and all siblings", async () => {
    const pass = await acceptPass({ type: "indigo", child: "Nila" });

    expect(pass.children).toMatchObject([{ firstName: "Arjun" }, { firstName: "Nila" }]);
  });

  test.each(["passed", "failed"])(
    "records a %s identity check and keeps the delegate's session",
    async (identityCheck) => {
      const pass = await acceptPass();

      await simulator.recordPickup(demo, { phone }, identityCheck);

      expect(await delegate.listPickups()).toMatchObject([{ passId: pass.id, identityCheck }]);
    },
  );

  test("revokes the most recently accepted pass", async () => {
    await acceptPass({ type: "blue" });
    const redPass = await acceptPass({ type: "red" });

    const revokedPass = await simulator.revokePass(demo, { phone });

    expect(revokedPass).toMatchObject({ id: redPass.id, state: "revoked" });
  });

  test.each([{ type: "blue" }, { child: "Mia" }])("selects a pass by %j", async (filter) => {
    const bluePass = await acceptPass({ type: "blue", child: "Mia" });
    await acceptPass({ type: "red", child: "Kofi" });

    const revokedPass = await simulator.revokePass(demo, { phone, ...filter });

    expect(revokedPass.id).toBe(bluePass.id);
  });

  test("rotates a pass's secret", async () => {
    const pass = await acceptPass();

    await simulator.rotateSecret(demo, { phone });

    expect(await delegate.listPasses()).toMatchObject([{ rotationEpoch: pass.rotationEpoch + 1 }]);
  });

  test("names the filter when no active pass matches", async () => {
    await acceptPass({ type: "blue" });

    await expect(simulator.revokePass(demo, { phone, type: "red" })).rejects.toThrow(
      `${phone} has no active red pass.`,
    );
  });
});
