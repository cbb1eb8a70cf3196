/// <reference lib="dom.iterable" />
import type { PixelSize, ViewCapture } from '../../src/services/viewCapture';

/** Matches a CSS url() that refers to neither inline data nor an element of the same document. */
const EXTERNAL_CSS_URL_PATTERN = /url\("((?!data:|#)[^"]+)"\)/g;

async function fetchDataUrl(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function inlineCssUrls(css: string): Promise<string> {
  let inlinedCss = css;
  for (const [reference, url] of css.matchAll(EXTERNAL_CSS_URL_PATTERN)) {
    inlinedCss = inlinedCss.replace(reference, `url("${await fetchDataUrl(url)}")`);
  }
  return inlinedCss;
}

/** Returns the page's CSS without the fonts that element does not use, which are megabytes each. */
function getPageCss(element: HTMLElement): string {
  const fontFamilies = [...element.querySelectorAll('div, span, text')].map(
    (descendant) => getComputedStyle(descendant).fontFamily,
  );
  const isUnusedFont = (rule: CSSRule): boolean =>
    rule instanceof CSSFontFaceRule &&
    !fontFamilies.some((family) => family.includes(rule.style.getPropertyValue('font-family')));
  return [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule) => !isUnusedFont(rule))
    .map((rule) => rule.cssText)
    .join('\n');
}

/** An SVG image loads no external resource, so the clone embeds its styles, fonts and images. */
async function createSelfContainedClone(element: HTMLElement): Promise<HTMLElement> {
  const clone = element.cloneNode(true) as HTMLElement;
  const { width, height, direction } = getComputedStyle(element);
  Object.assign(clone.style, { width, height, direction });
  Object.assign(clone.style, { position: 'relative', inset: 0, margin: 0, transform: 'none' });
  const style = document.createElement('style');
  style.textContent = await inlineCssUrls(getPageCss(element));

  for (const descendant of clone.querySelectorAll<HTMLElement>('[style*="url("]')) {
    descendant.style.cssText = await inlineCssUrls(descendant.style.cssText);
  }
  for (const svgImage of clone.querySelectorAll('image')) {
    svgImage.setAttribute('href', await fetchDataUrl(svgImage.href.baseVal));
  }
  clone.append(style);
  return clone;
}

async function createSvgImage(element: HTMLElement, size: PixelSize): Promise<HTMLImageElement> {
  const clone = await createSelfContainedClone(element);
  const width = parseFloat(clone.style.width);
  const height = parseFloat(clone.style.height);
  // Unlike a transform, zoom snaps box edges to the pixels of the result, which leaves no seams.
  clone.style.zoom = String(Math.max(size.width / width, size.height / height));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(clone)}</foreignObject>
  </svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

/**
 * Lets the browser paint the view at the requested size. view-shot's web build repaints the view
 * with html2canvas at screen resolution, which blurs photos and drops fonts inside SVG.
 */
export const previewViewCapture: ViewCapture = {
  async capturePng(view, size) {
    // In react-native-web, the ref of a View is its DOM element.
    const image = await createSvgImage(view as unknown as HTMLElement, size);
    const canvas = new OffscreenCanvas(size.width, size.height);
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/png' }));
  },
};
