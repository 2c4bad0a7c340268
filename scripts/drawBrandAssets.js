// Draws the icons and splash images in assets/.

const path = require("node:path");
const sharp = require("sharp");
const { ROOT_DIRECTORY } = require("./paths");
const { runMain } = require("./runMain");

const LIGHT_THEME = { brand: "#0F766E", onBrand: "#FFFFFF" };
const DARK_THEME = { brand: "#2DD4BF", onBrand: "#04211E" };

// The "home" icon of Feather (MIT licence), on its 24-unit grid.
const HOME_PATH = "M3 9l9-7 9 7v11a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2zM9 22V12h6v10";

// Every shape below is on a 100-unit square canvas.
function drawHome(color, size) {
  const offset = (100 - size) / 2;
  return `<path d="${HOME_PATH}" transform="translate(${offset} ${offset}) scale(${size / 24})"
    fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** The brand gradient with the corner arcs of a pass. */
function drawBackground() {
  return `<linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="#139488"/><stop offset="1" stop-color="#0C625B"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#brand)"/>
    <g fill="none" stroke="#FFFFFF" stroke-opacity="0.08">
      <circle cx="96" cy="4" r="34" stroke-width="9"/>
      <circle cx="96" cy="4" r="49" stroke-width="5"/>
    </g>`;
}

// Android masks a splash image with a circle, which the tile's rounded corners stay inside.
function drawTile({ brand, onBrand }) {
  return `<rect width="100" height="100" rx="28" fill="${brand}"/>${drawHome(onBrand, 56)}`;
}

const IMAGES = {
  "icon.png": { pixelSize: 1024, shapes: drawBackground() + drawHome("#FFFFFF", 60) },
  // A launcher shows only a centred circle of 61 units for certain.
  "adaptive-icon.png": { pixelSize: 432, shapes: drawHome("#FFFFFF", 40) },
  "adaptive-icon-background.png": { pixelSize: 432, shapes: drawBackground() },
  "notification-icon.png": { pixelSize: 96, shapes: drawHome("#FFFFFF", 96) },
  "splash-light.png": { pixelSize: 448, shapes: drawTile(LIGHT_THEME) },
  "splash-dark.png": { pixelSize: 448, shapes: drawTile(DARK_THEME) },
};

runMain(async () => {
  for (const [fileName, { pixelSize, shapes }] of Object.entries(IMAGES)) {
    const svg = `<svg width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">${shapes}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ palette: true, dither: 0, compressionLevel: 9 })
      .toFile(path.join(ROOT_DIRECTORY, "assets", fileName));
  }
});
