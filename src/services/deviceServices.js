import { createCrashReporter } from "./crashReporter";
import { createLocalServices } from "./localServices";
import { createPushChannel } from "./pushChannel";

export function createDeviceServices() {
  return { ...createLocalServices(), crashReporter: createCrashReporter(), createPushChannel };
}
