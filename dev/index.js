import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { App } from "@/App";
import { createLocalServices } from "@/services/localServices";

import { createBrowserServices } from "./standIns/browserServices";
import { createConsoleCrashReporter } from "./standIns/consoleCrashReporter";
import { createFakePush } from "./standIns/fakePush";
import { installPushControls } from "./standIns/pushControls";

const fakePush = createFakePush();
installPushControls(fakePush);

const services = {
  ...(Platform.OS === "web" ? createBrowserServices() : createLocalServices()),
  crashReporter: createConsoleCrashReporter(),
  createPushChannel: fakePush.createPushChannel,
};

// The end-to-end tests set hometimeApiUrl, so that one export works with a server on any port.
const apiUrl = globalThis.hometimeApiUrl ?? Constants.expoConfig.extra.apiUrl;

function DevelopmentApp() {
  return <App services={services} apiUrl={apiUrl} />;
}

registerRootComponent(DevelopmentApp);
