import express from "express";
import { listenOnLoopback } from "../../dev/backend/listen";
import { startTestBackend } from "../../dev/backend/startTestBackend";
import { WEB_EXPORT_DIRECTORY } from "../../scripts/paths";
import { writeCameraVideo } from "./camera";

function serveWebExport() {
  const app = express()
    .use(express.static(WEB_EXPORT_DIRECTORY))
    .use((request, response) => response.sendFile("index.html", { root: WEB_EXPORT_DIRECTORY }));
  return listenOnLoopback(app);
}

export default async function startServers() {
  const webServer = await serveWebExport();
  process.env.HOMETIME_TEST_WEB_URL = webServer.url;
  const stopTestBackend = await startTestBackend({ CORS_ORIGINS: webServer.url });
  await writeCameraVideo();

  return async function stopServers() {
    await stopTestBackend();
    await webServer.stop();
  };
}
