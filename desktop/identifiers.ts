/** A signed macOS build replaces it with an identifier that belongs to the signing team. */
export const APP_ID = 'app.pierlight.desktop';
export const LINK_SCHEME = 'pierlight';
