import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { App } from "@/App";
import { createDeviceServices } from "@/services/deviceServices";

const services = createDeviceServices();

function ProductionApp() {
  return <App services={services} apiUrl={Constants.expoConfig.extra.apiUrl} />;
}

registerRootComponent(ProductionApp);
