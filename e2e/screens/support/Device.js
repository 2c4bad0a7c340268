import { scaleText } from "./scaleText";

const MAIN_BUNDLE_MARKER = "hometimeApiUrl";
export const KEYBOARD_ID = "simulated-keyboard";
const LONG_TIMEOUT_MS = 3_000;

function replaceInBundle(source, searchText, replacement) {
  if (!source.includes(searchText)) throw new Error(`The web bundle lacks "${searchText}"`);
  return source.replaceAll(searchText, replacement);
}

/** react-native-web reports a constant font scale and no keyboard events. */
function patchBundle(source, fontScale) {
  return replaceInBundle(
    replaceInBundle(source, "fontScale:1,", `fontScale:${fontScale},`),
    "isVisible:()=>!1,addListener:()=>({remove:()=>{}})",
    `isVisible: () => document.getElementById("${KEYBOARD_ID}") !== null,
    addListener(type, listener) {
      window.addEventListener(type, listener);
      return { remove: () => window.removeEventListener(type, listener) };
    }`,
  );
}

/** Simulates what a phone has and Chromium lacks. The app's source knows nothing of it. */
export class Device {
  constructor({ page, fontScale, safeAreaInsets, keyboardHeight }) {
    Object.assign(this, { page, fontScale, safeAreaInsets, keyboardHeight });
  }

  async install() {
    const context = this.page.context();
    const session = await context.newCDPSession(this.page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: this.safeAreaInsets });
    await this.page.addInitScript(scaleText, this.fontScale);
    await context.route("**/_expo/static/js/**", async (route) => {
      const response = await route.fetch();
      const source = await response.text();
      const isMainBundle = source.includes(MAIN_BUNDLE_MARKER);
      const body = isMainBundle ? patchBundle(source, this.fontScale) : source;
      await route.fulfill({ response, body });
    });
  }

  async setColorScheme(colorScheme) {
    await this.page.emulateMedia({ colorScheme });
    await this.waitForStableLayout();
  }

  /** Shortens screens and sheets as KeyboardAvoidingView does; the window keeps its size. */
  async showKeyboard() {
    await this.page.evaluate(
      ({ id, height }) => {
        const style = Object.assign(document.createElement("style"), { id });
        style.textContent = `
          #root, [aria-modal] { box-sizing: border-box; border-bottom: ${height}px solid #8e8e96 !important; }`;
        document.head.append(style);
        window.dispatchEvent(new Event("keyboardDidShow"));
      },
      { id: KEYBOARD_ID, height: this.keyboardHeight },
    );
  }

  async hideKeyboard() {
    await this.page.evaluate((id) => {
      document.getElementById(id).remove();
      window.dispatchEvent(new Event("keyboardDidHide"));
    }, KEYBOARD_ID);
  }

  /** Takes effect at the next launch. `enrollment` is "biometrics", "passcode" or "none". */
  async setEnrollment(enrollment) {
    await this.page.evaluate(
      (value) => localStorage.setItem("standIn.enrollment", value),
      enrollment,
    );
  }

  /** Takes effect at the next launch. */
  async disableCamera() {
    await this.page.addInitScript(() => {
      const error = new DOMException("The camera is in use", "NotReadableError");
      navigator.mediaDevices.getUserMedia = () => Promise.reject(error);
    });
  }

  /** Until the next launch, a toast stays however long its inspection takes. */
  async disableLongTimeouts() {
    await this.page.evaluate((limitMs) => {
      const { setTimeout } = window;
      window.setTimeout = (callback, delayMs, ...args) =>
        delayMs >= limitMs ? 0 : setTimeout(callback, delayMs, ...args);
    }, LONG_TIMEOUT_MS);
  }

  /** Scrolls down until a virtualised list renders `locator`, then brings it into view. */
  async scrollTo(locator) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height * 0.75);
    while (!(await locator.isVisible())) {
      await this.page.mouse.wheel(0, height);
      await this.waitForStableLayout();
    }
    await locator.evaluate((element) => element.scrollIntoView({ block: "center" }));
  }

  async waitForStableLayout() {
    await this.page.evaluate(async () => {
      const finiteAnimations = document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
      await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));

      // A spinner never stops moving.
      const selector = 'div:not([role="progressbar"] *)';
      const readLayout = () =>
        JSON.stringify(
          [...document.querySelectorAll(selector)].map((div) => div.getBoundingClientRect()),
        );
      let previousLayout;
      while (previousLayout !== readLayout()) {
        previousLayout = readLayout();
        await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 60));
      }
    });
  }
}
