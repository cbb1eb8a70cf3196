type Attributes = Record<string, string | number | undefined>;

export function escapeText(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

/** The inverse of escapeText. */
export function unescapeText(markup: string): string {
  return markup
    .replaceAll('&quot;', '"')
    .replaceAll('&gt;', '>')
    .replaceAll('&lt;', '<')
    .replaceAll('&amp;', '&');
}

export function formatNumber(value: number): string {
  return String(Math.round(value * 1000) / 1000);
}

/** Returns the markup of an SVG element. children are markup, so escape any text among them. */
export function renderElement(
  tag: string,
  attributes: Attributes,
  children: string[] = [],
): string {
  let startTag = tag;
  for (const [name, value] of Object.entries(attributes)) {
    if (value === undefined) continue;
    startTag += ` ${name}="${typeof value === 'number' ? formatNumber(value) : escapeText(value)}"`;
  }
  return children.length === 0 ? `<${startTag}/>` : `<${startTag}>${children.join('')}</${tag}>`;
}
