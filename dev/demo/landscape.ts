import sharp from 'sharp';

const WIDTH = 1080;
const HEIGHT = 810;

const LIGHTS = {
  dawn: {
    sky: ['#5B6FB5', '#F7B2A0', '#FFE7B8'],
    hills: ['#C79AAE', '#8D76A3', '#565583', '#27304F'],
    sunAt: {x: 700, y: 330},
  },
  noon: {
    sky: ['#3E9BE0', '#A9DDF5', '#EFFAFF'],
    hills: ['#9CC7CF', '#7DB88F', '#4E9A5B', '#2B6B41'],
    sunAt: {x: 240, y: 150},
  },
  dusk: {
    sky: ['#2B2A5E', '#E0655B', '#FFC46B'],
    hills: ['#B5596A', '#7C3F61', '#482B4F', '#1F1833'],
    sunAt: {x: 380, y: 370},
  },
  mist: {
    sky: ['#A9BFC6', '#DCE7E6', '#F4F6EE'],
    hills: ['#BFD0CF', '#93B0B0', '#5F8586', '#2F5154'],
    sunAt: {x: 820, y: 220},
  },
};

export type Light = keyof typeof LIGHTS;

function pine(x: number, y: number, height: number): string {
  const tiers = [0, 1, 2].map(tier => {
    const half = height * (0.26 - 0.06 * tier);
    const base = y + 6 - tier * height * 0.25;
    return `<path d="M${x - half} ${base}h${2 * half}L${x} ${base - height / 2}Z"/>`;
  });
  return tiers.join('');
}

function hill(color: string, nearness: number, shift: number): string {
  const heightAt = (x: number) =>
    400 +
    nearness * 90 +
    40 * Math.sin(x / 190 + shift + 2.1 * nearness) +
    (18 - 5 * nearness) * Math.sin(x / 61 + shift * nearness);
  const steps = Array.from({length: WIDTH / 10 + 1}, (_, step) => step * 10);
  const ridge = steps.map(x => `L${x} ${heightAt(x)}`).join('');
  const pines = steps
    .filter(x => nearness > 1 && Math.abs(x - WIDTH / 2) > 200)
    .filter(x => Math.sin(x * x + shift + nearness) > 0.8)
    .map(x => pine(x, heightAt(x), nearness ** 2 * (14 + 5 * Math.sin(x))));
  return `<g fill="${color}"><path d="M0 ${HEIGHT}${ridge}V${HEIGHT}Z"/>${pines.join('')}</g>`;
}

/** Wooded hills, drawn to stand where a photo would. */
export function drawLandscape(light: Light): Promise<Buffer> {
  const {sky, hills, sunAt} = LIGHTS[light];
  const stops = sky.map(
    (color, index) => `<stop offset="${index * 0.3}" stop-color="${color}"/>`,
  );
  const sun = [1, 2, 3].map(
    ring =>
      `<circle cx="${sunAt.x}" cy="${sunAt.y}" r="${20 + 36 * ring}" fill="#FFF8E1" opacity="${ring ** -2}"/>`,
  );
  const land = hills.map((color, nearness) => hill(color, nearness, sunAt.x));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    ${sun.join('')}${land.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 92}).toBuffer();
}
