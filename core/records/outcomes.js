// The result of applying a change or a send, with the HTTP-style status that push reports.
export const applied = (updates = []) => ({status: 200, updates});

export const refused = (status, message) => ({status, message, updates: []});
