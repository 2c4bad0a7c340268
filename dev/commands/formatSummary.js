const QRCode = require("qrcode");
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

async function formatSummary({ apiUrl, previewUrl, expoGoUrl, logPath }) {
  return `
${await QRCode.toString(expoGoUrl, { type: "terminal", small: true })}
Hometime
  Browser preview  ${previewUrl}
  Expo Go          ${expoGoUrl}, or scan the QR code above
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
