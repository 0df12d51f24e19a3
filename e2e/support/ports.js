const basePort = Number(process.env.E2E_BASE_PORT ?? 8100);

export const API_PORT = basePort;
export const PREVIEW_PORT = basePort + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
