import { type JsxAST, parse, type XmlAST } from 'react-native-svg';

import { PageText } from './PageText';

function replaceTextTags(node: XmlAST): XmlAST {
  if (node.tag === 'text') return { ...node, Tag: PageText as XmlAST['Tag'] };
  const children = node.children.map((child) =>
    typeof child === 'string' ? child : replaceTextTags(child),
  );
  return { ...node, children };
}

/** Parses svg as SvgXml does, with PageText for its text elements. */
export function parsePage(svg: string): JsxAST | null {
  return parse(svg, replaceTextTags);
}
