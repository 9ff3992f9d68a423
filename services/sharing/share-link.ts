/** The iOS share extension opens the app with `regrove://dataUrl=…`, which names no screen. */
export const isShareLink = (link: string): boolean => link.includes('dataUrl=');
