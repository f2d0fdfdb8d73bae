/** A Monday morning. */
export const TEST_START = Date.parse('2027-03-01T08:00:00Z');
