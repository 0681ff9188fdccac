import sanitizeHtml from 'sanitize-html';
import { createComplexityError, MAX_ELEMENT_DEPTH } from '../templates/templateLimits.js';

const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

/** For every response that holds a template's or document's content. */
export const sandboxHeaders = { 'Content-Security-Policy': `sandbox; ${CONTENT_POLICY}` };

const BASE_STYLE = `
  @page { margin: 18mm; }
  html { background: #fff; color: #111; }
  body { max-width: 720px; margin: 0 auto; font: 14px/1.5 system-ui, sans-serif; overflow-wrap: break-word; }
  @media screen { body { padding: 8px 16px 16px; } table { font-size: 12px; } }
  h1 { font-size: 21px; line-height: 1.3; }
  h2 { font-size: 17px; }
  img { max-width: 100%; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 6px 8px; border: 1px solid #ccc; text-align: start; }
  td p, th p { margin: 0; }`;

/** Keeps text, layout, styles and embedded images. Drops scripts, forms, frames, links and remote content. */
export function sanitizeContent(html: string): string {
  let depth = 0;
  return sanitizeHtml(html, {
    // The nestingLimit option would drop deep elements but still parse them.
    onOpenTag: () => {
      depth += 1;
      if (depth > MAX_ELEMENT_DEPTH)
        throw createComplexityError(`elements nest over ${MAX_ELEMENT_DEPTH} deep`);
    },
    onCloseTag: () => {
      depth -= 1;
    },
    allowedTags: [...sanitizeHtml.defaults.allowedTags, 'img', 'style', 'center', 'font'],
    // Allows <style>. CONTENT_POLICY stops a style sheet from loading anything.
    allowVulnerableTags: true,
    allowedAttributes: {
      '*': ['class', 'id', 'style', 'align', 'dir', 'lang', 'width', 'height'],
      td: ['colspan', 'rowspan'],
      th: ['colspan', 'rowspan'],
      ol: ['start', 'type'],
      img: ['src', 'alt'],
    },
    allowedSchemes: ['data'],
    allowProtocolRelative: false,
    nonTextTags: ['script', 'textarea', 'option', 'noscript', 'title', 'xmp'],
  });
}

/** The policy is repeated in the page, because a shared or printed file has no response headers. */
export function createPage(sanitizedContent: string): Buffer {
  return Buffer.from(`<!doctype html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${BASE_STYLE}</style></head>
<body>${sanitizedContent}</body></html>`);
}
