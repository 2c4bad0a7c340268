const fs = require("node:fs");
const path = require("node:path");

const SELFIE_PATH = path.join(__dirname, "selfie.jpg");

function createDelegateActions(api) {
  return {
    uploadSelfie: () => api.putForm("/me/selfie", { selfie: fs.createReadStream(SELFIE_PATH) }),
    updateProfile: (fields) => api.put("/me", fields),
    acceptInvitation: (token) => api.post(`/invitations/${token}/accept`),
    listPasses: async () => (await api.get("/passes")).passes,
    listPickups: async () => (await api.get("/pickups")).pickups,
  };
}

function createParentActions(api) {
  return {
    listFamilies: async () => (await api.get("/parent/families")).families,
    issuePass: (fields) => api.post("/parent/passes", fields),
    revokePass: (passId) => api.post(`/parent/passes/${passId}/revoke`),
    listPasses: async () => (await api.get("/parent/passes")).passes,
    listPickups: async () => (await api.get("/parent/pickups")).pickups,
  };
}

function createStaffActions(api) {
  const scanQr = (qrPayload) => api.post("/staff/scans", { qrPayload });
  return {
    scanQr,
    /** Scans `qrPayload`, then records the result of the identity check. */
    async recordPickup(qrPayload, identityCheck = "passed") {
      const scan = await scanQr(qrPayload);
      return api.post("/staff/pickups", { scanId: scan.id, identityCheck });
    },
    listPickups: async () => (await api.get("/staff/pickups")).pickups,
  };
}

function createAdministratorActions(api) {
  return {
    ...createStaffActions(api),
    updateSchool: (fields) => api.patch("/staff/school", fields),
    addStaffMember: (fields) => api.post("/staff/members", fields),
    listStaffMembers: async () => (await api.get("/staff/members")).members,
    addFamily: ({ parent, children }) =>
      api.post("/staff/families", { parentDisplayName: parent.name, parents: [parent], children }),
    listFamilies: async () => (await api.get("/staff/families")).families,
    /** Without `passId`, rotates the secret of every active pass of the school. */
    rotateSecrets: (passId) => api.post("/staff/rotations", { passId }),
  };
}

const ROLES = {
  delegate: { verifyPath: "/auth/verify", createActions: createDelegateActions },
  parent: { verifyPath: "/parent/auth/verify", createActions: createParentActions },
  staff: { verifyPath: "/staff/auth/verify", createActions: createStaffActions },
  administrator: { verifyPath: "/staff/auth/verify", createActions: createAdministratorActions },
};

module.exports = { ROLES, SELFIE_PATH };
