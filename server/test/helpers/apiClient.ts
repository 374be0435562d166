import { randomUUID } from 'node:crypto';

/** Returns a client that acts as one installation. */
export const createApiClient = (url, installId = randomUUID()) => {
  const sendRequest = async (path, options) => {
    const response = await fetch(url + path, options);
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  };
  const postText = (path, body, { headers, signal } = {}) =>
    sendRequest(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body,
      signal,
    });
  const postJson = (path, body, options) => postText(path, JSON.stringify(body), options);

  const defaults = {
    installId,
    isPro: false,
    receipt: null,
    title: 'Beach weekend',
    description: '',
    locale: 'en-US',
  };
  const generateChecklist = (fields, options) =>
    postJson('/ai/checklist', { ...defaults, ...fields }, options);

  return {
    url,
    installId,
    sendRequest,
    postText,
    postJson,
    generateChecklist,
    /** Sends `count` generations in sequence and returns their statuses. */
    generateChecklists: async (count, fields) => {
      const statuses = [];
      for (let index = 0; index < count; index += 1) {
        statuses.push((await generateChecklist(fields)).status);
      }
      return statuses;
    },
    getRemaining: async () => (await postJson('/ai/quota', { installId })).body.remaining,
    sendEvents: (events, fields) =>
      postJson('/events', { platform: 'ios', appVersion: '1.0.0', events, ...fields }),
  };
};
