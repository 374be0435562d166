/** Each preview also uses the next port, for its API. */
export const JOURNEY_PORT = Number(process.env.JOURNEY_PORT ?? 5273);
export const DEV_SERVER_PORT = JOURNEY_PORT + 2;
