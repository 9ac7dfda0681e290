export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8090";
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
