const { InvalidArgumentError, Option, program } = require("commander");
const { parsePhoneNumberFromString } = require("libphonenumber-js");
const { runMain } = require("../../scripts/runMain");
const { connectBackend } = require("../backend/connectBackend");
const { connectDemo } = require("../demo/connectDemo");
const { DELEGATE } = require("../demo/demoData");
const simulator = require("../demo/simulator");
const { readState, tokenFile } = require("../demo/state");

const NOT_RUNNING_MESSAGE = 'The server is not running. Start "npm run dev" in another terminal.';

function parsePhone(value) {
  const phoneNumber = parsePhoneNumberFromString(value);
  if (!phoneNumber?.isValid()) {
    throw new InvalidArgumentError(
      `Expected a number with its country code, such as ${DELEGATE.phone}.`,
    );
  }
  return phoneNumber.number;
}

function describePass(pass) {
  return `the ${pass.type} pass for ${pass.children.map((child) => child.firstName).join(", ")}`;
}

async function runInvite(demo, options, { previewUrl }) {
  const sentVia = options.sms ? "sms" : "link";
  const { pass, invitation } = await simulator.sendInvitation(demo, { ...options, sentVia });
  console.log(`${pass.issuerName} sent ${options.phone} ${describePass(pass)}.`);
  console.log(`Paste in the app:    ${invitation.url}`);
  console.log(`Open in the browser: ${previewUrl}/invite/${invitation.token}`);
}

async function runRevoke(demo, options) {
  const pass = await simulator.revokePass(demo, options);
  console.log(`${pass.issuerName} revoked ${describePass(pass)}.`);
}

async function runPickup(demo, options) {
  const identityCheck = options.failedCheck ? "failed" : "passed";
  const { pass, pickup } = await simulator.recordPickup(demo, options, identityCheck);
  console.log(`Staff scanned ${describePass(pass)}. The identity check ${pickup.identityCheck}.`);
  if (pickup.flaggedOffHours) console.log("It is outside school hours, and flagged for review.");
}

async function runRotate(demo, options) {
  const pass = await simulator.rotateSecret(demo, options);
  console.log(`${pass.school.name} rotated the secret of ${describePass(pass)}.`);
}

function addCommand(name, description, runAction) {
  return program
    .command(name)
    .description(description)
    .option("--phone <number>", "the delegate's phone number", parsePhone, DELEGATE.phone)
    .addOption(new Option("--type <type>", "the pass type").choices(simulator.PASS_TYPES))
    .addOption(new Option("--child <name>", "a child on the pass").choices(simulator.CHILD_NAMES))
    .action(async (options) => {
      const addresses = readState("addresses");
      if (!addresses) throw new Error(NOT_RUNNING_MESSAGE);
      const demo = connectDemo(connectBackend(addresses), tokenFile);
      await runAction(demo, options, addresses).catch((error) => {
        throw error.code === "ECONNREFUSED" ? new Error(NOT_RUNNING_MESSAGE) : error;
      });
    });
}

program.name("npm run simulate --").description("Acts as a parent or as school staff.");
addCommand("invite", "issue a pass (blue by default) and print its link", runInvite).option(
  "--sms",
  "also text the link, which lists the invitation in the Wallet",
);
addCommand("pickup", "scan the newest active pass and release its children", runPickup).option(
  "--failed-check",
  "record a failed identity check instead",
);
addCommand("revoke", "revoke the newest active pass", runRevoke);
addCommand("rotate", "rotate the secret of the newest active pass", runRotate);

runMain(() => program.parseAsync());
