// The demo's pictures, drawn as SVG.

function buildDrawing(width, height, body) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="sans-serif" text-anchor="middle">${body}</svg>`;
  return { svg, width, height };
}

export function drawLogo() {
  return buildDrawing(
    240,
    240,
    `<rect width="240" height="240" fill="white"/><circle cx="120" cy="120" r="116" fill="#c2261d"/>
    <path fill="white" d="M124 44c6 34 46 52 46 98a50 50 0 0 1-100 0c0-20 10-34 22-46 2 14 8 20 14 22
      -4-28 2-54 18-74z"/>`,
  );
}

export function drawGauge() {
  const ticks = Array.from(
    { length: 13 },
    (_, index) => `<path d="M0-190v26" transform="rotate(${index * 22.5 - 135})"/>`,
  );
  return buildDrawing(
    800,
    600,
    `<rect width="800" height="600" fill="#59616b"/><path d="M370 480h60v120h-60z" fill="#b3261e"/>
    <g transform="translate(400 280)">
      <circle r="225" fill="#f7f5ee" stroke="#c9ccd1" stroke-width="28"/>
      <g stroke="#222" stroke-width="6">${ticks.join("")}</g>
      <path d="M-6 20 0-160 6 20z" fill="#b3261e" transform="rotate(45)"/><circle r="16"/>
      <text y="120" font-size="44">bar</text>
    </g>`,
  );
}

export function drawBasementPlan() {
  const labels = [
    ["Plant room", 330, 280],
    ["Archive", 880, 280],
    ["Corridor", 600, 740],
    ["Store", 270, 1230],
    ["Stairs", 940, 1130],
  ].map(([name, x, y]) => `<text x="${x}" y="${y}">${name}</text>`);
  const steps = Array.from({ length: 6 }, (_, index) => `M800 ${1200 + index * 40}h280`);
  return buildDrawing(
    1200,
    1500,
    `<rect width="1200" height="1500" fill="white"/>
    <path fill="none" stroke="#332d4d" stroke-width="14" stroke-linecap="square"
      d="M60 60h1080v1380H60zM640 60v460M60 520h310m140 0h270m140 0h220M60 960h420v180m0 140v160
      M740 1440V960h110m140 0h150"/>
    <path fill="none" stroke="#a39cb8" stroke-width="4" d="${steps.join("")}
      M370 520V380a140 140 0 0 1 140 140M780 520V380a140 140 0 0 1 140 140
      M850 960V820a140 140 0 0 1 140 140M480 1140H340a140 140 0 0 0 140 140"/>
    <g font-size="44" fill="#675a7e">${labels.join("")}</g>`,
  );
}

/** Strokes in the coordinates of the signature pad. Each name gives a different line. */
export function drawSignature(signerName) {
  const letters = [...signerName.replaceAll(" ", "")];
  const stroke = letters.flatMap((letter, index) => {
    const x = 70 + (index * 440) / letters.length;
    const height = letter === letter.toUpperCase() ? 170 : 25 + (letter.charCodeAt(0) % 7) * 12;
    return [
      { x, y: 190 },
      { x: x + 45, y: 190 - height },
      { x: x + 10, y: 190 - height * 0.8 },
    ];
  });
  return [stroke];
}
