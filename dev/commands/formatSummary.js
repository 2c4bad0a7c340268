const { DELEGATE, SCHOOLS } = require("../demo/demoData");

function formatLogin({ phone, name }, role) {
  return `  ${phone}  ${name.padEnd(14)} ${role}`;
}

function formatSchoolLogins(school) {
  return [
    formatLogin(school.administrator, `administrator, ${school.name}`),
    formatLogin(school.gateStaff, `gate staff, ${school.name}`),
    ...school.families.map((family) => formatLogin(family.parent, `parent, ${school.name}`)),
  ].join("\n");
}

function formatSummary({ apiUrl, previewUrl, logPath }) {
  return `
Hometime
  Browser preview  ${previewUrl}
  Phone            scan the QR code below with Expo Go
  API              ${apiUrl}
  Server log       ${logPath}

Sign in to the app with this number, or any other. Every SMS is printed here.
${formatLogin(DELEGATE, "delegate")}

Logins for the parent and staff API
${SCHOOLS.map(formatSchoolLogins).join("\n")}

In another terminal: npm run simulate -- invite | pickup | revoke | rotate
`;
}

module.exports = { formatSummary };
