import { PNG } from 'pngjs';

/** Returns an 800 × 600 PNG of two spotlights above a crowd, for use as a picked photo. */
export function createConcertPhoto() {
  const image = new PNG({ width: 800, height: 600 });
  for (let y = 0; y < image.height; y += 1) {
    for (let x = 0; x < image.width; x += 1) {
      const isCrowd = y > 450 + 14 * Math.sin(x / 11) + 10 * Math.sin(x / 47);
      const isLightStick = isCrowd && Math.sin(x / 9 + y / 31) * Math.sin(y / 8 + x / 53) > 0.85;
      const beamCount = [-0.5, 0.5].filter(
        (slope) => Math.abs(x - 400 - slope * (480 - y)) < (480 - y) / 4,
      ).length;
      const skyColor = [60 + y / 4, 40 + y / 9, 120 + y / 9].map((value) => value + 45 * beamCount);
      const crowdColor = isLightStick ? [255, 225, 245] : [35, 22, 60];
      image.data.set([...(isCrowd ? crowdColor : skyColor), 255], (y * image.width + x) * 4);
    }
  }
  return PNG.sync.write(image);
}
