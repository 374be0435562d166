/** Joins the details that apply into one line. */
export const joinDetails = (...details: (string | false | undefined)[]): string =>
  details.filter(Boolean).join(' · ');
