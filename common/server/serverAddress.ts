// The host must be ASCII and have no user name, so that the displayed address cannot imitate another.
const ADDRESS_PATTERN = /^(?:(https?):\/\/)?([a-z\d.-]+(?::\d+)?)(\/[\w./~-]*)?(?:[?#].*)?$/i;
// A pasted invitation or QR code link ends in one of the server's pages.
const PAGE_PATH_PATTERN = /(\/join|\/auth\/[\w/-]+)?\/*$/;

/** The server's base URL for a typed address or a pasted link, or null when `text` is neither. */
export function parseServerAddress(text: string): string | null {
  const [, scheme = 'https', host, path = ''] = ADDRESS_PATTERN.exec(text.trim()) ?? [];
  return host ? `${scheme}://${host}`.toLowerCase() + path.replace(PAGE_PATH_PATTERN, '') : null;
}

export function formatServerAddress(url: string): string {
  return url.replace('https://', '');
}
