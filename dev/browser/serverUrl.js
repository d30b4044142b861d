const PROFILE_ID_KEY = 'devProfileId';

// The database lives in the browser profile, so each profile needs its own files on the server.
const profileId = localStorage.getItem(PROFILE_ID_KEY) ?? crypto.randomUUID();
localStorage.setItem(PROFILE_ID_KEY, profileId);

export const getShellUrl = (endpoint, params) =>
  `${location.origin}/shell/${endpoint}?${new URLSearchParams({profileId, ...params})}`;

export const getShellSocketUrl = (endpoint, params) =>
  getShellUrl(endpoint, params).replace('http', 'ws');
