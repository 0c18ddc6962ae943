import axios from 'axios';

/** Vite proxies this path to the dev server. */
export const API_URL = `${location.origin}/api`;

/** Calls the routes that only the dev server has. */
export const devApi = axios.create({ baseURL: `${API_URL}/dev` });
