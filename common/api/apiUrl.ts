const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
if (!configuredUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when bundling");

export const API_URL = configuredUrl.replace(/\/+$/, '');
