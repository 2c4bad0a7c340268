import { expect, test } from "./support/fixtures";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

// A new orange pass has both banners above its QR, and they are longest in Spanish.
const LAYOUTS = [
  { type: "blue", locale: "en-US" },
  { type: "orange", locale: "es-US" },
];

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ["light", "dark"]) {
    for (const { type, locale } of LAYOUTS) {
      test.describe(`${viewport.width}×${viewport.height}, ${colorScheme}, ${locale}`, () => {
        test.use({ viewport, colorScheme, locale });

        test(`the ${type} pass's QR is whole without scrolling, and scans`, async ({
          app,
          backend,
          delegate,
          family,
          school,
        }) => {
          // Without school days, an orange pass is usable at any time.
          await school.administrator.updateSchool({ schoolDays: [] });
          const pass = await backend.createPass(family, delegate, { type });
          await app.openWallet(delegate);

          await app.getPassCard("Mia T.").click();

          await expect(app.qrCode).toBeInViewport({ ratio: 1 });
          const scan = await school.staff.scanQr(await app.readQr());
          expect(scan.pass.id).toBe(pass.id);
        });
      });
    }
  }
}
