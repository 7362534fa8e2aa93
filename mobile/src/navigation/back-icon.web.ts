const ARROW = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="M20 12H5m7-7-7 7 7 7" fill="none" stroke="currentColor" stroke-width="2"/></svg>`;

/** Inline, because the library's arrow is a file, which an offline browser cannot fetch. */
export const BACK_ICON = {
  type: 'image',
  source: { uri: `data:image/svg+xml,${encodeURIComponent(ARROW)}` },
};
