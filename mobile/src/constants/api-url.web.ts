/** The backend serves the web build itself. */
export const apiUrl = (): string => window.location.origin;
