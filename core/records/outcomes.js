// What a change or a send comes to, with the statuses that push reports.
export const applied = (updates = []) => ({status: 200, updates});

export const refused = (status, message) => ({status, message, updates: []});
