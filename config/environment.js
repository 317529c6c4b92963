export const API_URL = process.env.EXPO_PUBLIC_API_URL || "http://127.0.0.1:8000";
export const MAPBOX_ACCESS_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
