import { expect } from "@playwright/test";
import { createI18n } from "@/i18n/i18n";
import { decodeQr } from "./qr";

/** The app as a delegate operates it. Controls are found by role and label, in `language`. */
export class AppPage {
  constructor({ page, backend, language }) {
    this.page = page;
    this.backend = backend;
    this.t = createI18n(language).t;
    this.qrCode = page.getByRole("img", { name: this.t("gate.qrLabel") });
    this.countdown = page.getByRole("timer");
    this.sheet = page.getByRole("dialog");
  }

  getButton(textKey, values) {
    return this.page.getByRole("button", { name: this.t(textKey, values), exact: true });
  }

  getHeading(textKey, values) {
    return this.page.getByRole("heading", { name: this.t(textKey, values) });
  }

  /** A card's label reads "<children>, <school>, <type>, <status>, <validity>". */
  getPassCard(childNames) {
    return this.page.getByRole("button", { name: `${childNames}, ` });
  }

  async openTab(textKey) {
    await this.page.getByRole("tab", { name: this.t(textKey) }).click();
  }

  /** Opens an invitation link, which starts the app again. */
  async openInvitation({ token }) {
    await this.page.goto(`/invite/${token}`);
  }

  async pasteLink(text) {
    await this.page.evaluate((value) => navigator.clipboard.writeText(value), text);
    await this.getButton("addPass.paste").click();
  }

  async requestCode(phone) {
    await this.page.getByRole("textbox", { name: this.t("signIn.phoneLabel") }).fill(phone);
    await this.getButton("signIn.send").click();
  }

  /** From the Welcome screen, signs in with the code that the SMS sink received. */
  async signIn(phone) {
    const codeField = this.page.getByRole("textbox", { name: this.t("code.label") });
    await this.requestCode(phone);
    await codeField.waitFor();
    await codeField.fill(await this.backend.readSignInCode(phone));
  }

  /** Launches the app and signs in, which ends the API session of `delegate`. */
  async openWallet(delegate) {
    await this.page.goto("/");
    await this.signIn(delegate.phone);
    await this.getHeading("wallet.title").waitFor();
  }

  async takePhoto() {
    await this.page.waitForFunction(
      () => document.querySelector("video")?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
    );
    await this.getButton("selfie.shutter").click();
  }

  async submitSelfie() {
    await this.takePhoto();
    await this.getButton("selfie.confirm").click();
  }

  /** Returns the text of the QR on the screen, as a gate scanner reads it. */
  async readQr() {
    let qrPayload;
    await expect
      .poll(async () => (qrPayload = await decodeQr(this.page)), "a screenshot holds a readable QR")
      .not.toBeNull();
    return qrPayload;
  }
}
